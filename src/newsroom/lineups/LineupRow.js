import { StyleSheet, View } from "react-native";
import { FigureInput, figureWidthOf } from "../../components/FigureInput.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { colors, radius, sizes, space, tint } from "../../theme/tokens.js";

const PLACES = [
  { starter: true, initials: "Tit", name: "titolare", color: colors.cyan },
  { starter: false, initials: "Pan", name: "in panchina", color: colors.amber },
];

function PlaceKey({ place, playerName, isChosen, onPress }) {
  return (
    <Touchable
      role="checkbox"
      label={`${playerName} ${place.name}`}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.place, isChosen && { backgroundColor: place.color }]}
    >
      <Text variant="strong" color={isChosen ? colors.page : colors.secondary}>
        {place.initials}
      </Text>
    </Touchable>
  );
}

/** A player who can be listed. `listed` is their entry in the line-up, if they have one. */
export function LineupRow({ name, listed, ban, hasWrongShirt, onPlace, onShirt }) {
  return (
    <Row style={styles.row}>
      {listed ? (
        <FigureInput
          label={`Maglia di ${name}`}
          placeholder="N°"
          digits={2}
          invalid={hasWrongShirt}
          value={listed.shirtNumber}
          onChange={onShirt}
        />
      ) : (
        <View style={styles.noShirt} />
      )}
      <Stack grow gap={0}>
        <Text variant="strong" color={listed ? colors.text : colors.secondary}>
          {name}
        </Text>
        {ban && (
          <Text variant="pill" color={colors.red}>
            {ban.isConfirmed ? "Squalificato" : "Squalifica da confermare"}
          </Text>
        )}
      </Stack>
      {PLACES.map((place) => (
        <PlaceKey
          key={place.name}
          place={place}
          playerName={name}
          isChosen={listed?.starter === place.starter}
          onPress={() => onPlace(place.starter)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.tiny },
  noShirt: {
    width: figureWidthOf(2),
    minHeight: sizes.target,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: tint(colors.text, 0.15),
  },
  place: {
    minWidth: sizes.button,
    alignItems: "center",
    borderRadius: radius.control,
    backgroundColor: colors.hairline,
  },
});
