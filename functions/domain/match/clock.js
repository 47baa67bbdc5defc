import { MINUTE } from "../time.js";
import { lastMinuteOf, minutesBeforePeriod } from "./periods.js";

export const MAX_ADDED_TIME = 45;

/**
 * The minute being played at an instant, as `{ minute, addedTime }`. A clock is
 * `{ period, startedAt, stoppedAt }`, so nothing is written while it runs.
 */
export function minuteAt(match, instant) {
  const { period, startedAt, stoppedAt } = match.clock;
  const elapsed = Math.max(0, (stoppedAt ?? instant) - startedAt);
  const running = minutesBeforePeriod(match, period) + Math.floor(elapsed / MINUTE) + 1;
  const periodEnd = lastMinuteOf(match, period);
  const minute = match.status === "halftime" ? periodEnd : Math.min(running, periodEnd);
  return { minute, addedTime: Math.min(Math.max(0, running - periodEnd), MAX_ADDED_TIME) };
}

/** "23'", "45+2'", or "" when the minute is unknown. */
export function formatMinute({ minute, addedTime }) {
  if (minute === null) return "";
  return addedTime > 0 ? `${minute}+${addedTime}'` : `${minute}'`;
}
