import { isInSeason } from "../competitions/season.js";
import { spelledOut } from "../dayLabels.js";
import { invalidInput, notPossibleNow } from "../refusal.js";
import { dayOf } from "../time.js";
import { isLive } from "./status.js";

/** Why no match of a season can be on a day, or null. */
export function seasonFaultOf(day, season) {
  if (isInSeason(day, season)) return null;
  return `La data (${spelledOut(day)}) è fuori dalla stagione ${season}.`;
}

/** Why no match can have been played on a day by the instant `now`, or null. */
export function playedDayFaultOf(day, now) {
  if (day <= dayOf(now)) return null;
  return `La data (${spelledOut(day)}) deve ancora arrivare: la partita non può avere un risultato.`;
}

// An award alone does not count: a judge can decide a match before its day.
function endedOnPitch(match) {
  return (match.awarded?.statusBefore ?? match.status) === "finished";
}

function isPlayed({ match }) {
  return isLive(match) || endedOnPitch(match);
}

function requirePossibleNewDay(before, after, now) {
  const { day, competition } = after.match;
  const staysPlayed = before !== null && isPlayed(before) && isPlayed(after);
  const fault =
    seasonFaultOf(day, competition.season) ?? (staysPlayed && playedDayFaultOf(day, now));
  if (fault) throw invalidInput(fault, "day");
}

// A match that is kicked off or resumed before its day may also end before it.
function getsResultWithoutPlay(before, { match, record }) {
  if (!endedOnPitch(match) || (before !== null && isPlayed(before))) return false;
  if (before?.match.status !== "suspended") return match.clock === null;
  return !record.events.some(({ type }) => type === "final");
}

/**
 * Refuses a change of a `{ match, record }` that gives it an impossible date. `before` is null for
 * a new match. Only what changes is judged, so a match that already has one can be corrected.
 */
export function requirePossibleDates(before, after, now) {
  const { day, competitionId } = after.match;
  if (day !== before?.match.day || competitionId !== before.match.competitionId) {
    requirePossibleNewDay(before, after, now);
  }
  const fault = getsResultWithoutPlay(before, after) && playedDayFaultOf(day, now);
  if (fault) throw notPossibleNow(`${fault} Se è già stata giocata, correggi prima la data.`);
}
