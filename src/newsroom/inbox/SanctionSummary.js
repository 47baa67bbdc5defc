import { Row, Stack } from "../../components/Layout.js";
import { Pill } from "../../components/Pill.js";
import { Text } from "../../components/Text.js";
import { formatMatchDay, formatTerms, ROLE_LABELS } from "../../football/discipline/labels.js";
import { colors, space } from "../../theme/tokens.js";

/** What tells the person from a namesake. */
function personNoteOf({ sanction: { role, playerId }, birthYear }) {
  if (role !== "player") return ROLE_LABELS[role];
  if (!playerId) return "Solo il nome, senza scheda";
  return birthYear ? `Classe ${birthYear}` : "In rosa";
}

/** A person with the sanction that would be stored. Until that `isStored`, it warns of what it replaces. */
export function SanctionSummary({ option, today, isStored }) {
  const { sanction, teamName, competitionName, verdict, replaces } = option;
  return (
    <Stack grow gap={2}>
      <Row wrap gap={space.small}>
        <Text variant="strong">{sanction.name}</Text>
        <Pill
          label={formatTerms(sanction, today)}
          color={sanction.kind === "warning" ? colors.amber : colors.red}
        />
      </Row>
      <Text variant="meta" color={colors.text}>{`${teamName} · ${personNoteOf(option)}`}</Text>
      <Text variant="meta">{`${competitionName} · ${formatMatchDay(sanction, today)}`}</Text>
      {verdict === "different" && !isStored && (
        <Text variant="pill" color={colors.red}>
          {`Da noi: ${formatTerms(replaces, today).toLowerCase()}`}
        </Text>
      )}
    </Stack>
  );
}
