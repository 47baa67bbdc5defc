import { StyleSheet } from "react-native";
import { SURFACE_LABELS } from "../../../functions/domain/teams/ground.js";
import { Icon } from "../../components/Icon.js";
import { Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { useOtherApp } from "../../components/useOtherApp.js";
import { colors, sizes, space } from "../../theme/tokens.js";

/** A match's `place`, which opens the phone's maps. */
export function DirectionsRow({ place, homeTeam }) {
  const { name, address, surface } = place;
  const details = [address, SURFACE_LABELS[surface]].filter(Boolean).join(" · ");
  // A name such as "Comunale" could be anywhere, so with no address the reader chooses on the map.
  const action = address ? "Portami al campo" : "Cerca sulla mappa";
  const openMaps = useOtherApp(
    (apps) => (address ? apps.showRoute(address) : apps.searchMap(`${name} ${homeTeam.name}`)),
    "Su questo telefono non c'è un'app di mappe.",
  );

  return (
    <Touchable
      label={[action, name, details].filter(Boolean).join(", ")}
      onPress={openMaps}
      style={styles.row}
    >
      <Icon name="location-outline" size={22} />
      <Stack grow gap={2}>
        <Text variant="strong">{name}</Text>
        {details ? <Text variant="meta">{details}</Text> : null}
        <Text variant="pill" color={colors.cyan}>
          {action}
        </Text>
      </Stack>
      <Icon name="navigate" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    minHeight: sizes.row,
    paddingVertical: space.small,
  },
});
