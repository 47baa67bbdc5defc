import { aggregateNoteOf, verdictNoteOf } from "../../../functions/domain/match/resultLabels.js";
import { Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../theme/tokens.js";

/** The first leg and the aggregate, and who goes through. Nothing for a league match. */
export function TieNotes({ match, align }) {
  const aggregate = aggregateNoteOf(match);
  const verdict = verdictNoteOf(match);
  if (!aggregate && !verdict) return null;
  return (
    <Stack gap={2}>
      {aggregate && (
        <Text variant="meta" align={align}>
          {aggregate}
        </Text>
      )}
      {verdict && (
        <Text variant="pill" color={colors.cyan} align={align}>
          {verdict}
        </Text>
      )}
    </Stack>
  );
}
