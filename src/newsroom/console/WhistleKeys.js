import { SECOND } from "../../../functions/domain/time.js";
import { useToast } from "../../components/Toast.js";
import { useNow } from "../../hooks/useNow.js";
import { colors } from "../../theme/tokens.js";
import { describeEvent, describeKick } from "../coveredMatch/describe.js";
import { undoQuestionOf } from "../coveredMatch/questions.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { nextWhistleOf } from "../coveredMatch/whistles.js";
import { TextKey } from "./PadKeys.js";
import { useCommandKey } from "./useCommandKey.js";

/** Removes the event or the kick that was entered last, whatever its minute. */
export function UndoKey() {
  const { match, record } = useCoveredMatch();
  const key = useCommandKey();
  const toast = useToast();
  const event = record.events.at(-1);
  const kick = match.shootOut?.kicks.at(-1);
  const name = kick ? describeKick(kick) : describeEvent(event);

  function undo() {
    key.mutate({
      command: { type: "removeEvent", eventId: (kick ?? event).id },
      question: undoQuestionOf(event),
      onDone: () => toast(`Annullato: ${name}`, "info"),
    });
  }

  return <TextKey title="Annulla" detail={name} color={colors.amber} onPress={undo} />;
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
