import { SECOND } from "../../../functions/domain/time.js";
import { useToast } from "../../components/Toast.js";
import { useNow } from "../../hooks/useNow.js";
import { colors } from "../../theme/tokens.js";
import { describeEvent } from "../coveredMatch/describe.js";
import { nextWhistleOf, undoQuestionOf } from "../coveredMatch/questions.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { TextKey } from "./PadKeys.js";
import { useCommandKey } from "./useCommandKey.js";

/** Removes the event that was entered last, whatever its minute. */
export function UndoKey() {
  const { record } = useCoveredMatch();
  const key = useCommandKey();
  const toast = useToast();
  const event = record.events.at(-1);

  function undo() {
    key.mutate({
      command: { type: "removeEvent", eventId: event.id },
      question: undoQuestionOf(event),
      onDone: () => toast(`Annullato: ${describeEvent(event)}`, "info"),
    });
  }

  return (
    <TextKey title="Annulla" detail={describeEvent(event)} color={colors.amber} onPress={undo} />
  );
}

export function WhistleKey() {
  const { match, record } = useCoveredMatch();
  const key = useCommandKey();
  const { type, label, question } = nextWhistleOf({ match, record }, useNow(5 * SECOND));
  return (
    <TextKey
      title={label}
      color={colors.cyan}
      onPress={() => key.mutate({ command: { type }, question })}
    />
  );
}
