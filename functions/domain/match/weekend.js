import { groupBy } from "../groupBy.js";
import { addDays, mondayOf } from "../time.js";
import { isCalledOff } from "./resultEntry.js";

/** The Saturday of the weekend that is news on a day: the last one until Tuesday, then the next. */
export function saturdayFor(day) {
  return addDays(mondayOf(addDays(day, -2)), 5);
}

/** A weekend takes in the midweek matches around it, from Wednesday to Tuesday. */
export function daysAround(saturday) {
  return { firstDay: addDays(saturday, -3), lastDay: addDays(saturday, 3) };
}

/** "done", "calledOff", "postponed" or "awaited". Neither a kick-off nor a goal changes it. */
export function resultStateOf(match) {
  if (match.status === "finished") return "done";
  if (isCalledOff(match)) return "calledOff";
  return match.status === "postponed" ? "postponed" : "awaited";
}

/** A weekend has a document for each category, so that a Sunday's results do not queue for one. */
export function weekendPathOf(match) {
  return `weekends/${saturdayFor(match.day)}.${match.competition.category}`;
}

export function weekendEntryOf(match) {
  const { competitionId, matchday, day, ownerId, competitionOwnerId } = match;
  const { name, listOrder } = match.competition;
  const girone = { competitionId, name, listOrder, matchday, round: match.stage?.round ?? null };
  return { ...girone, day, ownerId, competitionOwnerId, state: resultStateOf(match) };
}

function inListOrder(first, second) {
  if (first.listOrder === second.listOrder) return second.matchday - first.matchday;
  return first.listOrder < second.listOrder ? -1 : 1;
}

/**
 * How far an editor's weekend has got, for each matchday of a competition. Of its `total` matches
 * to be played, some are `done`. Those whose day has come are `missing`, and the editor's own
 * among them are `toEnter`.
 */
export function weekendProgressOf(entries, { editorId, today }) {
  const own = entries
    .filter(({ ownerId, competitionOwnerId }) => [ownerId, competitionOwnerId].includes(editorId))
    .filter(({ state }) => state !== "calledOff")
    .sort(inListOrder);
  const matchdays = groupBy(own, ({ competitionId, matchday }) => `${competitionId} ${matchday}`);

  return [...matchdays].map(([id, matches]) => {
    const { competitionId, name, matchday, round } = matches[0];
    const thatAre = (state) => matches.filter((match) => match.state === state);
    const missing = thatAre("awaited").filter(({ day }) => day <= today);
    const counts = {
      total: matches.length - thatAre("postponed").length,
      done: thatAre("done").length,
      postponed: thatAre("postponed").length,
      missing: missing.length,
      toEnter: missing.filter(({ ownerId }) => ownerId === editorId).length,
    };
    return { id, competitionId, name, matchday, round, ...counts };
  });
}

/** Of a weekend's matchdays, the next of another girone that has results to enter, or null. */
export function nextToEnter(matchdays, { competitionId, matchday }) {
  const index = matchdays.findIndex(
    (other) => other.competitionId === competitionId && other.matchday === matchday,
  );
  const others = [...matchdays.slice(index + 1), ...matchdays.slice(0, Math.max(index, 0))];
  return others.find((other) => other.competitionId !== competitionId && other.toEnter > 0) ?? null;
}
