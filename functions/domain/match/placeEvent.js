import { invalidInput } from "../refusal.js";
import { minuteAt } from "./clock.js";
import { isSameMoment } from "./events.js";
import { MAX_USUAL_STOPPAGE, momentDuring, periodEndsOf, periodOf } from "./periods.js";

// A clock that has run on for longer tells only that a whistle was forgotten.
function isInStoppage(match, instant) {
  if (match.status !== "live") return false;
  const { addedTime } = minuteAt(match, instant);
  return addedTime > 0 && addedTime <= MAX_USUAL_STOPPAGE;
}

function requireStoppageAtPeriodEnd(match, { minute, addedTime }) {
  if (addedTime === 0 || periodEndsOf(match).includes(minute)) return;
  const ends = periodEndsOf(match).map((lastMinute) => `${lastMinute}'`);
  const message = `Il recupero segue l'ultimo minuto di un tempo: ${ends.join(" o ")}.`;
  throw invalidInput(message, "addedTime");
}

/**
 * An event in its period, as entered at the instant `at`. `stored` is the event that it corrects,
 * whose place is not questioned while its minute stays the same.
 */
export function placeEvent(event, { match, at, stored }) {
  if (stored && isSameMoment(stored, event)) return event;

  requireStoppageAtPeriodEnd(match, event);
  if (event.minute === null) return { ...event, period: null };

  const moment = isInStoppage(match, at) ? momentDuring(match, match.clock.period, event) : event;
  return { ...event, ...moment, period: periodOf(match, moment.minute) };
}
