import { StyleSheet, View } from "react-native";
import { colors, space } from "../theme/tokens.js";

/** Children side by side, centred on one line. `grow` takes the room that its siblings leave. */
export function Row({ gap = space.small, grow, wrap, style, ...props }) {
  return (
    <View
      style={[styles.row, { gap }, grow && styles.grow, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

/** Children one under the other. */
export function Stack({ gap = space.medium, grow, style, ...props }) {
  return <View style={[{ gap }, grow && styles.grow, style]} {...props} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  grow: { flex: 1 },
  wrap: { flexWrap: "wrap" },
  divider: { height: 1, backgroundColor: colors.hairline },
});
