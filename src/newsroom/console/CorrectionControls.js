import { useNavigation } from "@react-navigation/native";
import { areEventsOpen } from "../../../functions/domain/match/status.js";
import { Button } from "../../components/Button.js";
import { Text } from "../../components/Text.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { useCommandKey } from "./useCommandKey.js";

export function CorrectionControls() {
  const { match } = useCoveredMatch();
  const navigation = useNavigation();
  const key = useCommandKey();

  if (!areEventsOpen(match)) {
    return (
      <>
        <Text variant="meta" align="center">
          Riaprirla non la rimette in diretta e non invia avvisi.
        </Text>
        <Button
          icon="create-outline"
          label="Riapri per correggere"
          onPress={() => key.mutate({ command: { type: "reopen" } })}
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
          onPress={() => key.mutate({ command: { type: "close" } })}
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
