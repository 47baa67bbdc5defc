import { minuteAt } from "../../../functions/domain/match/clock.js";
import { isShot } from "../../../functions/domain/match/events.js";
import {
  lastPeriodOf,
  MAX_USUAL_STOPPAGE,
  momentDuring,
  periodEndsOf,
} from "../../../functions/domain/match/periods.js";
import { UNDER_WAY_STATUSES } from "../../../functions/domain/match/status.js";

// A moment is `{ minute, addedTime }`. While it is being typed, its minute can be null or NaN.

/** The clock's moment. A change in the interval takes the first minute of the next half. */
export function momentOfTap(type, match, now) {
  const moment = minuteAt(match, now);
  const isIntervalChange = type === "substitution" && match.status === "halftime";
  return isIntervalChange ? { minute: moment.minute + 1, addedTime: 0 } : moment;
}

function isOfClocksPeriod(event, match, now) {
  if (!UNDER_WAY_STATUSES.includes(match.status)) return false;
  if (match.status === "halftime") return isShot(event);
  const wasWhistleForgotten = minuteAt(match, now).addedTime > MAX_USUAL_STOPPAGE;
  return !wasWhistleForgotten;
}

/** What an event's typed minute means: 47 is 45+2' until the second half starts, and 93 is 90+3'. */
export function momentMeantBy(event, match, now) {
  const period = isOfClocksPeriod(event, match, now) ? match.clock.period : lastPeriodOf(match);
  return momentDuring(match, period, event);
}

/** After the last minute of a half comes its stoppage. */
export function momentAfter({ minute, addedTime }, match) {
  const endsHalf = periodEndsOf(match).includes(minute);
  return endsHalf
    ? { minute, addedTime: addedTime + 1 }
    : { minute: (minute || 0) + 1, addedTime: 0 };
}

export function momentBefore({ minute, addedTime }) {
  if (addedTime > 0) return { minute, addedTime: addedTime - 1 };
  return { minute: Math.max(1, (minute || 0) - 1), addedTime: 0 };
}
