import { StyleSheet, View } from "react-native";
import { colors } from "../theme/tokens.js";

/** `progress` runs from 0 to 1. */
export function ProgressBar({ label, progress }) {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: "hidden", backgroundColor: colors.hairline },
  fill: { height: "100%", borderRadius: 3, backgroundColor: colors.cyan },
});
