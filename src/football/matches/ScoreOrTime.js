import { StyleSheet } from "react-native";
import { decidersOf } from "../../../functions/domain/match/deciders.js";
import { isCalledOff, isToBePlayed } from "../../../functions/domain/match/resultEntry.js";
import { formatDeciders } from "../../../functions/domain/match/resultLabels.js";
import { Stack } from "../../components/Layout.js";
import { Pill } from "../../components/Pill.js";
import { Text } from "../../components/Text.js";
import { colors, space } from "../../theme/tokens.js";
import { scoreLabelOf } from "./labels.js";

const STATUS_COLORS = {
  live: colors.red,
  halftime: colors.red,
  suspended: colors.amber,
  postponed: colors.amber,
  finished: colors.secondary,
};

function figureColorOf(match) {
  if (isCalledOff(match)) return colors.secondary;
  return isToBePlayed(match) ? colors.cyan : colors.text;
}

function Status({ match, label, compact }) {
  if (isToBePlayed(match)) {
    return (
      <Text variant={compact ? "tab" : "meta"} color={colors.secondary} align="center">
        {label}
      </Text>
    );
  }
  const color = match.awarded || isCalledOff(match) ? colors.amber : STATUS_COLORS[match.status];
  if (compact) {
    return (
      <Text variant="pill" color={color}>
        {label}
      </Text>
    );
  }
  return <Pill label={label} color={color} pulsing={match.status === "live"} />;
}

/** The score, or the time of a match still to play, in the text `variant`, over its status. */
export function ScoreOrTime({ match, statusLabel, variant, compact, style }) {
  const figure = isToBePlayed(match) ? match.time : scoreLabelOf(match);
  const deciders = formatDeciders(decidersOf(match));
  return (
    <Stack gap={0} style={[styles.column, style]}>
      {figure && (
        <Text variant={variant} maxFontSizeMultiplier={1.15} color={figureColorOf(match)}>
          {figure}
        </Text>
      )}
      {deciders && (
        <Text variant="pill" align="center" maxFontSizeMultiplier={1.15} style={styles.deciders}>
          {deciders}
        </Text>
      )}
      {statusLabel && <Status match={match} label={statusLabel} compact={compact} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: "center", justifyContent: "center" },
  deciders: { marginTop: -space.tiny, marginBottom: space.tiny },
});
