import { SECOND } from "../../../functions/domain/time.js";
import { useToast } from "../../components/Toast.js";
import { useNow } from "../../hooks/useNow.js";
import { colors } from "../../theme/tokens.js";
import { describeEvent } from "../coveredMatch/describe.js";
import { nextWhistleOf, undoQuestionOf } from "../coveredMatch/questions.js";
import { useAttempt } from "../coveredMatch/useAttempt.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { TextKey } from "./PadKeys.js";
import { useDoubleTap } from "./useDoubleTap.js";

/** Removes the event that was entered last, whatever its minute. */
export function UndoKey() {
  const { record } = useCoveredMatch();
  const attempt = useAttempt();
  const toast = useToast();
  const { noteTap } = useDoubleTap();
  const event = record.events.at(-1);

  async function undo() {
    const question = undoQuestionOf(event, noteTap());
    const isUndone = await attempt({ type: "removeEvent", eventId: event.id }, question);
    if (isUndone) toast(`Annullato: ${describeEvent(event)}`, "info");
  }

  return (
    <TextKey title="Annulla" detail={describeEvent(event)} color={colors.amber} onPress={undo} />
  );
}

export function WhistleKey() {
  const { match } = useCoveredMatch();
  const attempt = useAttempt();
  const { type, label, question } = nextWhistleOf(match, useNow(5 * SECOND));
  return <TextKey title={label} color={colors.cyan} onPress={() => attempt({ type }, question)} />;
}
