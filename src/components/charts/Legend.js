import { StyleSheet, View } from "react-native";
import { colors, space, tint } from "../../theme/tokens.js";
import { Row } from "../Layout.js";
import { Text } from "../Text.js";

/** The first of two series is solid and the second is hollow, so they differ by more than colour. */
export const SERIES_COLORS = [colors.cyan, colors.amber];

export function Legend({ names }) {
  return (
    <Row aria-hidden wrap gap={space.gutter} style={styles.legend}>
      {names.map((name, index) => (
        <Row key={index} gap={6} style={styles.entry}>
          <View style={[styles.swatch, index === 0 ? styles.solid : styles.hollow]} />
          <Text variant="meta" color={colors.text} style={styles.entry}>
            {name}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: "center" },
  entry: { flexShrink: 1 },
  swatch: { width: 12, height: 12, borderRadius: 6 },
  solid: { backgroundColor: SERIES_COLORS[0] },
  hollow: {
    borderWidth: 1.5,
    borderColor: SERIES_COLORS[1],
    backgroundColor: tint(SERIES_COLORS[1], 0.1),
  },
});
