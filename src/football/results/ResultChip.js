import { StyleSheet } from "react-native";
import { Row } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { radius, space, tint } from "../../theme/tokens.js";
import { OUTCOMES } from "./FormChips.js";
import { formatResult } from "./labels.js";

/** V, N or P with the score, for a match as one side lists it. */
export function ResultChip({ match: { side, result } }) {
  const { letter, color } = OUTCOMES[result.outcome];
  return (
    <Row wrap gap={space.tiny} style={[styles.chip, { backgroundColor: tint(color, 0.14) }]}>
      <Text variant="pill" color={color}>
        {letter}
      </Text>
      <Text variant="keyCell">{formatResult(side, result)}</Text>
    </Row>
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
});
