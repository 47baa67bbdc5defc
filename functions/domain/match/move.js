import { nameKey } from "../search.js";
import { placeOf } from "../teams/ground.js";
import { HOUR } from "../time.js";
import { isCalledOff, isUnplayed } from "./resultEntry.js";

// A move is what a match was before it changed: `{ when, place }`, each null if it did not change.
// `when` is `{ status, day, time }`, and `place` the name of a ground.

// A referee can call a match off at the pitch, after its time.
const POSTPONEMENT_NEWS_LASTS = 3 * HOUR;

const isPostponed = ({ status }) => status === "postponed";
const isWaiting = (match) => isUnplayed(match) || match.status === "suspended";

export function isSameWhen(first, second) {
  if (isPostponed(first) !== isPostponed(second)) return false;
  return first.day === second.day && first.time === second.time;
}

export function placeNameOf(match) {
  return placeOf(match)?.name ?? `in casa di ${match.homeTeam.shortName}`;
}

// A ground that is first named, or whose name is corrected, is where the match was all along.
function hasChangedPlace(before, after) {
  const [from, to] = [placeOf(before), placeOf(after)];
  if (!from || !to) return before.homeTeamId !== after.homeTeamId;
  return from.id && to.id ? from.id !== to.id : nameKey(from.name) !== nameKey(to.name);
}

function isNews(before, after, now) {
  const hasSameTeams = before.teamIds.every((id) => after.teamIds.includes(id));
  if (!hasSameTeams || isCalledOff(after)) return false;
  if (!isPostponed(after)) return after.kickoff > now;
  return !isPostponed(before) && now - before.kickoff < POSTPONEMENT_NEWS_LASTS;
}

/** The move that a change of a match makes, or null if it changes nobody's plans. */
export function moveBetween(before, after, now) {
  if (!isWaiting(before) || !isWaiting(after) || !isNews(before, after, now)) return null;

  const { status, day, time } = before;
  const when = isSameWhen(before, after) ? null : { status, day, time };
  const place = hasChangedPlace(before, after) ? placeNameOf(before) : null;
  return when || place ? { when, place } : null;
}

/** The latest change of time and the latest of ground. One that only takes back the last is none. */
function movedFromAfter(move, earlier, match) {
  const isBackOnTime = earlier?.when && isSameWhen(earlier.when, match);
  const isBackInPlace = move.place && earlier?.place === placeNameOf(match);
  const when = isBackOnTime ? null : (move.when ?? earlier?.when ?? null);
  const place = isBackInPlace ? null : (move.place ?? earlier?.place ?? null);
  return when || place ? { when, place } : null;
}

/** A changed match, with the `movedFrom` that readers are shown until it is played. */
export function withMovedFrom(before, after, move) {
  const { movedFrom: earlier, ...match } = after;
  if (!isUnplayed(match)) return match;
  if (!move) return isSameWhen(before, after) ? after : match;

  const movedFrom = movedFromAfter(move, earlier, match);
  return movedFrom ? { ...match, movedFrom } : match;
}
