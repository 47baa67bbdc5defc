import { StyleSheet, View } from "react-native";
import { colors } from "../theme/tokens.js";

/** A bar filled to a `share` from 0 to 1. It is decoration: the figure beside it is what is read. */
export function Meter({ share, color = colors.cyan, fromRight }) {
  return (
    <View aria-hidden style={[styles.track, fromRight && styles.fromRight]}>
      <View style={[styles.fill, { width: `${100 * share}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: 3, backgroundColor: colors.hairline },
  fromRight: { alignItems: "flex-end" },
  fill: { height: 6, borderRadius: 3 },
});
