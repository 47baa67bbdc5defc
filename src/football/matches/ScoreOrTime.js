import { StyleSheet } from "react-native";
import { Stack } from "../../components/Layout.js";
import { Pill } from "../../components/Pill.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../theme/tokens.js";
import { scoreLabelOf } from "./labels.js";

const STATUS_COLORS = {
  live: colors.red,
  halftime: colors.red,
  suspended: colors.amber,
  postponed: colors.amber,
  finished: colors.secondary,
};

function Status({ match, label }) {
  if (match.status === "scheduled") {
    return (
      <Text variant="meta" align="center">
        {label}
      </Text>
    );
  }
  const color = match.awarded ? colors.amber : STATUS_COLORS[match.status];
  return <Pill label={label} color={color} pulsing={match.status === "live"} />;
}

/** The score, or the time of a match still to play, in the text `variant`, over its status. */
export function ScoreOrTime({ match, statusLabel, variant, style }) {
  const isScheduled = match.status === "scheduled";
  const figure = isScheduled ? match.time : scoreLabelOf(match);
  return (
    <Stack gap={0} style={[styles.column, style]}>
      {figure && (
        <Text
          variant={variant}
          maxFontSizeMultiplier={1.15}
          color={isScheduled ? colors.cyan : colors.text}
        >
          {figure}
        </Text>
      )}
      {statusLabel && <Status match={match} label={statusLabel} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: "center", justifyContent: "center" },
});
