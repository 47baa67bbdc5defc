import { fixtureKeyOf, matchdaysInHalfOf } from "../competitions/schedule.js";
import { groupBy, groupsOf } from "../groupBy.js";
import { daysApart, pairKeyOf, playingIdsIn } from "./pairs.js";

// Further apart than this, two dates are not those of one match that was moved.
const LONGEST_MOVE_DAYS = 14;

const lastMatchdayOf = (fixtures) => Math.max(0, ...fixtures.map(({ matchday }) => matchday));
const meetingKeyOf = (fixture) => `${fixture.matchday} ${pairKeyOf(fixture)}`;
const earliestDayOf = (fixtures) => fixtures.flatMap(({ day }) => day ?? []).sort()[0];

/** The second time that two teams meet under one number, the other way round or months later. */
function secondMeetingsIn(rows) {
  const twice = groupsOf(rows, meetingKeyOf).filter(({ length }) => length === 2);
  return twice.flatMap(([first, second]) => {
    const isReversed = first.homeTeamId !== second.homeTeamId;
    if (!isReversed && !(daysApart(first, second) > 2 * LONGEST_MOVE_DAYS)) return [];
    return first.day > second.day ? first : second;
  });
}

/** The rows of a spreadsheet that reaches the end of a half and then has a first matchday. */
function afterRestartIn(rows) {
  const last = lastMatchdayOf(rows);
  if (last < matchdaysInHalfOf(playingIdsIn(rows).size)) return [];
  const endOfHalf = earliestDayOf(rows.filter(({ matchday }) => matchday === last));
  const later = groupsOf(rows, ({ matchday }) => matchday)
    .filter((ofMatchday) => earliestDayOf(ofMatchday) > endOfHalf)
    .flat();
  const restarts = [1, 2].every((number) => later.some(({ matchday }) => matchday === number));
  return restarts ? later : [];
}

/** The rows that turn a stored match round, on a day that belongs to the return half. */
function returnsOfStoredIn(rows, entries) {
  const rowsByPair = groupBy(rows, pairKeyOf);
  const entriesByPair = groupBy(entries, pairKeyOf);
  const last = lastMatchdayOf(entries);
  const end = earliestDayOf(entries.filter(({ matchday }) => matchday === last));

  return rows.filter((row) => {
    const meetings = entriesByPair.get(pairKeyOf(row)) ?? [];
    const first = meetings.find(({ matchday }) => matchday === row.matchday);
    const second = meetings.find(({ matchday }) => matchday > row.matchday);
    if (!first || rowsByPair.get(pairKeyOf(row)).length > 1) return false;
    if (second) return daysApart(row, second) < daysApart(row, first);
    return row.day > end && daysApart(row, first) > LONGEST_MOVE_DAYS;
  });
}

function returnRowsIn(rows, entries) {
  const marked = rows.filter(({ half }) => half === "return");
  if (marked.length > 0) return marked;

  const storedKeys = new Set(entries.map(fixtureKeyOf));
  const likely = [...afterRestartIn(rows), ...returnsOfStoredIn(rows, entries)].filter(
    (row) => !row.half && !storedKeys.has(fixtureKeyOf(row)),
  );
  return [...new Set([...secondMeetingsIn(rows), ...likely])];
}

/** How far apart the stored calendar puts the two meetings of most pairs, or undefined. */
function usualGapIn(entries) {
  const gaps = groupsOf(entries, pairKeyOf)
    .filter(([first, second]) => second && first.id !== second.id)
    .map(([first, second]) => Math.abs(first.matchday - second.matchday));
  const [commonest] = groupsOf(gaps, (gap) => gap).sort(
    (some, others) => others.length - some.length,
  );
  return commonest?.[0];
}

// A competition may still list last season's teams, so its list counts only if nothing else does.
function teamCountOf(rows, { entries, entrantIds }) {
  const playingIds = playingIdsIn([...rows, ...entries]);
  const isExcerpt =
    entries.length === 0 &&
    lastMatchdayOf(rows) < matchdaysInHalfOf(playingIds.size) &&
    [...playingIds].every((id) => entrantIds.includes(id));
  return isExcerpt ? entrantIds.length : playingIds.size;
}

/** What to add to the numbers of the `returns`: a half's matchdays, or 0 if they count on already. */
function offsetOf(firsts, returns, stored) {
  const [lastFirst, lastReturn] = [firsts, returns].map(lastMatchdayOf);
  const firstReturn = Math.min(...returns.map(({ matchday }) => matchday));
  const storedMeetings = new Set(stored.entries.map(meetingKeyOf));
  const storedKeys = new Set(stored.entries.map(fixtureKeyOf));
  const followsStored = returns.some(
    (row) => storedMeetings.has(meetingKeyOf(row)) && !storedKeys.has(fixtureKeyOf(row)),
  );
  const byTeams = matchdaysInHalfOf(teamCountOf([...firsts, ...returns], stored));
  const gap = usualGapIn(stored.entries);
  const half =
    gap ?? Math.max(lastFirst, byTeams, followsStored ? lastMatchdayOf(stored.entries) : 0);

  const followsFirsts = lastFirst > 0 && firstReturn === lastFirst + 1;
  if (followsFirsts || (firstReturn > Math.max(lastFirst, 1) && lastReturn > half)) return 0;

  // Two halves of one length outweigh the count of teams, which one misspelt name would raise.
  const areWhole =
    lastFirst === lastReturn && lastFirst >= Math.max(3, byTeams - 2) && lastFirst % 2 === 1;
  return gap ?? (areWhole ? lastFirst : Math.max(half, lastReturn));
}

/**
 * Numbers a return half on from the first, where its rows count from 1 again. `stored` has the
 * competition's schedule `entries` and its `entrantIds`.
 */
export function countReturnHalfOn(rows, stored) {
  const returns = new Set(returnRowsIn(rows, stored.entries));
  if (returns.size === 0) return rows;

  const firsts = rows.filter((row) => !returns.has(row));
  const offset = offsetOf(firsts, [...returns], stored);
  return rows.map((row) =>
    returns.has(row) ? { ...row, half: "return", matchday: row.matchday + offset } : row,
  );
}
