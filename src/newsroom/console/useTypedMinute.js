import { formatMinute } from "../../../functions/domain/match/clock.js";
import { isSameMoment } from "../../../functions/domain/match/events.js";
import { invalidInput } from "../../../functions/domain/refusal.js";
import { MINUTE } from "../../../functions/domain/time.js";
import { useNow } from "../../hooks/useNow.js";
import { useServices } from "../../hooks/useServices.js";
import { lateMinuteQuestionOf } from "../coveredMatch/unlikely.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { momentMeantBy } from "./moments.js";

/** Reads the minute typed for an event. One that is still the `original` event's is left alone. */
export function useTypedMinute(original) {
  const { match, record } = useCoveredMatch();
  const { dialogs } = useServices();
  const now = useNow(MINUTE);
  const isUntouched = (event) => Boolean(original) && isSameMoment(original, event);

  /** Says so when the minute will be stored as stoppage; else null. */
  function hintFor(event) {
    const meant = momentMeantBy(event, match, now);
    const isReadAsTyped = isUntouched(event) || meant.addedTime === event.addedTime;
    return isReadAsTyped ? null : `Vale ${formatMinute(meant)}`;
  }

  /** Resolves to the event to store. A minute after the end is asked about, and a no rejects. */
  async function confirmed(event) {
    if (isUntouched(event)) return event;
    const meant = momentMeantBy(event, match, now);
    const question = lateMinuteQuestionOf({ match, record }, meant);
    if (question && !(await dialogs.confirm(question))) {
      throw invalidInput("Correggi il minuto.", "minute");
    }
    return { ...event, ...meant };
  }

  return { hintFor, confirmed };
}
