import { useEffect, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SIDES, teamIdOn, teamOn } from "../../../functions/domain/match/sides.js";
import { Icon } from "../../components/Icon.js";
import { Row, Stack } from "../../components/Layout.js";
import { useScrollProps } from "../../components/scrolling.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { RatingChip } from "../../football/ratings/RatingChip.js";
import { spokenRating } from "../../football/ratings/ratingLook.js";
import { Crest } from "../../football/teams/Crest.js";
import { colors, radius, sizes, space, tint } from "../../theme/tokens.js";

const ROOM_ABOVE_CHOSEN = sizes.target;

export function BoardHeadings({ match }) {
  return (
    <Row>
      {SIDES.map((side) => (
        <Row key={side} grow>
          <Crest team={teamOn(match, side)} size={24} />
          <Text variant="strong" numberOfLines={1} style={styles.name}>
            {teamOn(match, side).shortName}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

function PlayerTile({ performance, isChosen, ...props }) {
  const { name, shirtNumber, rating, comment } = performance;
  return (
    <Touchable
      label={`${name}, ${spokenRating(rating).toLowerCase()}${comment ? ", con giudizio" : ""}`}
      aria-selected={isChosen}
      style={[styles.tile, isChosen && styles.chosen]}
      {...props}
    >
      <Stack gap={0} style={styles.shirt}>
        <Text variant="meta">{shirtNumber}</Text>
        {comment ? <Icon name="chatbox-ellipses" size={12} /> : null}
      </Stack>
      <Text variant="pill" numberOfLines={3} maxFontSizeMultiplier={1.15} style={styles.name}>
        {name}
      </Text>
      <RatingChip rating={rating} />
    </Touchable>
  );
}

/** The two teams side by side. It scrolls to `reachedId`, whom the form moved on to by itself. */
export function RatingBoard({ match, performances, chosenId, reachedId, onChoose }) {
  const scrollView = useRef(null);
  const tops = useRef(new Map());

  useEffect(() => {
    if (!tops.current.has(reachedId)) return;
    scrollView.current.scrollTo({
      y: Math.max(0, tops.current.get(reachedId) - ROOM_ABOVE_CHOSEN),
    });
  }, [reachedId]);

  function renderSide(side) {
    const ofSide = performances.filter(({ teamId }) => teamId === teamIdOn(match, side));
    return (
      <Stack key={side} grow gap={space.tiny}>
        {ofSide.length === 0 && <Text variant="meta">Manca la distinta di questa squadra.</Text>}
        {ofSide.map((performance) => (
          <PlayerTile
            key={performance.playerId}
            performance={performance}
            isChosen={performance.playerId === chosenId}
            onPress={() => onChoose(performance.playerId)}
            onLayout={({ nativeEvent }) =>
              tops.current.set(performance.playerId, nativeEvent.layout.y)
            }
          />
        ))}
      </Stack>
    );
  }

  return (
    <ScrollView ref={scrollView} {...useScrollProps()}>
      <Row style={styles.sides}>{SIDES.map(renderSide)}</Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sides: { alignItems: "flex-start" },
  tile: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.tiny,
    padding: 5,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.cyan, backgroundColor: tint(colors.cyan, 0.14) },
  shirt: { minWidth: 18, alignItems: "center" },
  name: { flex: 1 },
});
