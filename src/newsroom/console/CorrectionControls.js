import { useNavigation } from "@react-navigation/native";
import { areEventsOpen } from "../../../functions/domain/match/status.js";
import { Button } from "../../components/Button.js";
import { Text } from "../../components/Text.js";
import { useAttempt } from "../coveredMatch/useAttempt.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";

export function CorrectionControls() {
  const { match } = useCoveredMatch();
  const navigation = useNavigation();
  const attempt = useAttempt();

  if (!areEventsOpen(match)) {
    return (
      <>
        <Text variant="meta" align="center">
          Riaprirla non la rimette in diretta e non invia avvisi.
        </Text>
        <Button
          icon="create-outline"
          label="Riapri per correggere"
          onPress={() => attempt({ type: "reopen" })}
        />
      </>
    );
  }
  return (
    <>
      {match.reopened && (
        <Button
          compact
          variant="secondary"
          icon="checkmark"
          label="Chiudi le correzioni"
          onPress={() => attempt({ type: "close" })}
        />
      )}
      <Button
        icon="add"
        label="Aggiungi un evento"
        onPress={() => navigation.navigate("EventForm", { matchId: match.id })}
      />
    </>
  );
}
