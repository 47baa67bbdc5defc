import { USUAL_EXTRA_PERIOD } from "./tie.js";

/** Up to here, a minute typed past a period's end is taken for its stoppage. */
export const MAX_USUAL_STOPPAGE = 10;

/** The last minute of each period. Periods are numbered from 1, and extra time is 3 and 4. */
export function periodEndsOf(match) {
  const { matchLength } = match.competition;
  const halfEnds = [matchLength / 2, matchLength];
  if (!match.extraTime) return halfEnds;

  const extraLength = match.tie?.rules.extraPeriodLength ?? USUAL_EXTRA_PERIOD;
  return [...halfEnds, matchLength + extraLength, matchLength + 2 * extraLength];
}

/** The minutes of a match that is played to its end, with its extra time if it has any. */
export function fullLengthOf(match) {
  return periodEndsOf(match).at(-1);
}

export function lastPeriodOf(match) {
  return periodEndsOf(match).length;
}

export function lastMinuteOf(match, period) {
  return periodEndsOf(match)[period - 1];
}

export function minutesBeforePeriod(match, period) {
  return period === 1 ? 0 : lastMinuteOf(match, period - 1);
}

/** A minute past the end of the match is in its last period. */
export function periodOf(match, minute) {
  const index = periodEndsOf(match).findIndex((lastMinute) => minute <= lastMinute);
  return index === -1 ? lastPeriodOf(match) : index + 1;
}

/** The `{ minute, addedTime }` that a minute means while `period` is being played: 47 is 45+2'. */
export function momentDuring(match, period, { minute, addedTime }) {
  const lastMinute = lastMinuteOf(match, period);
  const overrun = minute - lastMinute;
  const isStoppage = !addedTime && overrun > 0 && overrun <= MAX_USUAL_STOPPAGE;
  return isStoppage ? { minute: lastMinute, addedTime: overrun } : { minute, addedTime };
}
