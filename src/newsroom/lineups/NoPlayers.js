import { Text } from "../../components/Text.js";
import { colors } from "../../theme/tokens.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";

/** A roster that is merely unread must not look empty, or its players would be added twice. */
export function NoPlayers() {
  const { hasRosters } = useCoveredMatch();
  return (
    <Text color={colors.secondary}>
      {hasRosters
        ? "Nessun giocatore da proporre: cercalo o aggiungilo."
        : "La rosa arriva appena c'è segnale: i giocatori puoi indicarli dopo."}
    </Text>
  );
}
