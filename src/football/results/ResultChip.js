import { StyleSheet } from "react-native";
import { formatDeciders, formatScore } from "../../../functions/domain/match/resultLabels.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { colors, radius, space, tint } from "../../theme/tokens.js";
import { OUTCOMES } from "./FormChips.js";
import { scoreSeenFrom } from "./labels.js";

/** V, N or P with the score, for a match as one side lists it. */
export function ResultChip({ match: { side, result } }) {
  const { letter, color } = OUTCOMES[result.outcome];
  const score = scoreSeenFrom(side, result);
  const deciders = formatDeciders(score);
  return (
    <Stack gap={0} style={[styles.chip, { backgroundColor: tint(color, 0.14) }]}>
      <Row wrap gap={space.tiny} style={styles.score}>
        <Text variant="pill" color={color}>
          {letter}
        </Text>
        <Text variant="keyCell">{formatScore(score)}</Text>
      </Row>
      {deciders && (
        <Text variant="tab" color={colors.secondary} align="center">
          {deciders}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: 52,
    justifyContent: "center",
    paddingHorizontal: space.tiny,
    paddingVertical: 6,
    borderRadius: radius.small,
  },
  score: { justifyContent: "center" },
});
