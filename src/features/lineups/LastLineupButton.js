import { Button } from "../../components/Button.js";
import { Text } from "../../components/Text.js";
import { useServerQuery } from "../../hooks/useServer.js";
import { formatShortDay } from "../../utils/dates.js";
import { useCoveredMatch } from "../console/useCoveredMatch.js";

/** Offers the side's last line-up. It is never filled in unasked: it could be saved unchecked. */
export function LastLineupButton({ side, onCopy }) {
  const { match } = useCoveredMatch();
  const { data: last, isLoading } = useServerQuery("matches.getLastLineup", {
    matchId: match.id,
    side,
  });
  if (last === null) return null;
  if (!last && !isLoading) {
    return (
      <Text variant="meta" align="center">
        {"Per partire dall'ultima distinta serve il segnale."}
      </Text>
    );
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="copy-outline"
        label="Parti dall'ultima distinta"
        busy={isLoading}
        onPress={() => onCopy(last.lineup)}
      />
      <Text variant="meta" align="center" numberOfLines={1}>
        {last ? `Contro ${last.opponentName}, ${formatShortDay(last.day)}` : "La sto cercando…"}
      </Text>
    </>
  );
}
