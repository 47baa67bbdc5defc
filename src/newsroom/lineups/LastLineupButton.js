import { Button } from "../../components/Button.js";
import { Text } from "../../components/Text.js";
import { formatShortDay } from "../../utils/dates.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";

/** Offers the side's last line-up. It is never filled in unasked: it could be saved unchecked. */
export function LastLineupButton({ side, onCopy }) {
  const { lastLineups } = useCoveredMatch();
  if (!lastLineups) {
    return (
      <Text variant="meta" align="center">
        {"L'ultima distinta arriva appena c'è segnale."}
      </Text>
    );
  }
  const last = lastLineups[side];
  if (last === null) return null;

  return (
    <>
      <Button
        variant="secondary"
        icon="copy-outline"
        label="Parti dall'ultima distinta"
        onPress={() => onCopy(last.lineup)}
      />
      <Text variant="meta" align="center" numberOfLines={1}>
        {`Contro ${last.opponentName}, ${formatShortDay(last.day)}`}
      </Text>
    </>
  );
}
