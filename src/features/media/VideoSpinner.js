import { useEventListener } from "expo";
import { useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors } from "../../theme/tokens.js";

/** Covers a player until it is first ready. From then on its own controls show any wait. */
export function VideoSpinner({ player }) {
  const [wasReady, setWasReady] = useState(false);
  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "readyToPlay") setWasReady(true);
  });
  if (wasReady) return null;

  return (
    <ActivityIndicator
      size="large"
      color={colors.cyan}
      aria-label="Caricamento"
      style={[StyleSheet.absoluteFill, styles.spinner]}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { pointerEvents: "none" },
});
