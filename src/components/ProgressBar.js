import { View } from "react-native";
import { Meter } from "./Meter.js";

/** `progress` runs from 0 to 1. */
export function ProgressBar({ label, progress }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Meter share={progress} />
    </View>
  );
}
