import { MINUTE } from "../time.js";

export const MAX_ADDED_TIME = 45;

export function halfLengthOf(match) {
  return match.competition.matchLength / 2;
}

export function minutesBeforePeriod(match, period) {
  return (period - 1) * halfLengthOf(match);
}

/**
 * The minute being played at an instant, as `{ minute, addedTime }`. A clock is
 * `{ period, startedAt, stoppedAt }`, so nothing is written while it runs.
 */
export function minuteAt(match, instant) {
  const { period, startedAt, stoppedAt } = match.clock;
  const elapsed = Math.max(0, (stoppedAt ?? instant) - startedAt);
  const running = minutesBeforePeriod(match, period) + Math.floor(elapsed / MINUTE) + 1;
  const periodEnd = period * halfLengthOf(match);
  const minute = match.status === "halftime" ? periodEnd : Math.min(running, periodEnd);
  return { minute, addedTime: Math.min(Math.max(0, running - periodEnd), MAX_ADDED_TIME) };
}

/** "23'", "45+2'", or "" when the minute is unknown. */
export function formatMinute({ minute, addedTime }) {
  if (minute === null) return "";
  return addedTime > 0 ? `${minute}+${addedTime}'` : `${minute}'`;
}
