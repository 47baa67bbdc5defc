import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../theme/tokens.js";
import { Text } from "./Text.js";

// Any larger, and a word as long as "Squalifiche" would not fit in a third of a small phone.
const MAX_LABEL_SCALE = 1.15;

/** Big figures, three across. Each of `tiles` is `{ label, value }`, with the value as it reads. */
export function StatTiles({ tiles }) {
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.tile}>
          <Text variant="figure">{value}</Text>
          <Text
            variant="label"
            color={colors.cyan}
            align="center"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
  tile: {
    flexBasis: "30%",
    flexGrow: 1,
    alignItems: "center",
    paddingVertical: space.medium,
    paddingHorizontal: space.tiny,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  label: { letterSpacing: 0.5 },
});
