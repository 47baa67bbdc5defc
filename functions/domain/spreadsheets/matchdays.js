import { isLeagueMatchday, matchdaysOf } from "../competitions/schedule.js";
import { groupBy } from "../groupBy.js";
import { matchdaySchema } from "../match/fixture.js";
import { daysApart, inOrderOfDays, nearestFirst, pairKeyOf, playingIdsIn } from "./pairs.js";
import { countReturnHalfOn } from "./returnHalf.js";

// From Friday's early match to Monday's late one.
const MATCHDAY_SPAN_DAYS = 3;

function shareNoTeam(some, others) {
  const teamIds = playingIdsIn(some);
  return [...playingIdsIn(others)].every((id) => !teamIds.has(id));
}

/** By row, the stored match that it is about: of the same teams, and the nearest in time. */
function storedMatchesOf(rows, entries) {
  const entriesByPair = groupBy(entries, pairKeyOf);
  const links = rows.flatMap((row) => {
    const fitting = (entriesByPair.get(pairKeyOf(row)) ?? []).filter(
      (entry) => entry.homeTeamId === row.homeTeamId || daysApart(row, entry) <= MATCHDAY_SPAN_DAYS,
    );
    const isDoubtful = row.day === null && new Set(fitting.map(({ id }) => id)).size > 1;
    return isDoubtful
      ? []
      : fitting.map((entry) => ({ row, entry, gap: daysApart(row, entry) || 0 }));
  });
  const found = new Map();
  const takenIds = new Set();
  for (const { row, entry } of links.sort((first, second) => first.gap - second.gap)) {
    if (found.has(row) || takenIds.has(entry.id)) continue;
    found.set(row, entry);
    takenIds.add(entry.id);
  }
  return found;
}

/** Runs of days on which no team plays twice, each as `{ day, rows }`. */
function roundsOf(rows) {
  const rounds = [];
  for (const [day, ofDay] of groupBy(inOrderOfDays(rows), (row) => row.day)) {
    const last = rounds.at(-1);
    const goesOn = last && daysApart(last, { day }) <= MATCHDAY_SPAN_DAYS;
    if (goesOn && shareNoTeam(last.rows, ofDay)) last.rows.push(...ofDay);
    else rounds.push({ day, rows: ofDay });
  }
  return rounds;
}

/** An early or a recovered match joins the nearest full round that lacks both its teams. */
function withStraysPlaced(rounds) {
  const fullest = Math.max(...rounds.map(({ rows }) => rows.length));
  const full = rounds.filter(({ rows }) => rows.length > fullest / 2);
  for (const round of rounds.filter((candidate) => !full.includes(candidate))) {
    for (const row of round.rows) {
      const own = nearestFirst(full, row).find(({ rows }) => shareNoTeam(rows, [row]));
      if (!own) continue;
      own.rows.push(row);
      round.rows = round.rows.filter((other) => other !== row);
    }
  }
  return rounds.filter(({ rows }) => rows.length > 0);
}

/** Numbers rows by their dates, around the matchdays that `known` fixtures already have. */
export function proposeMatchdays(rows, known) {
  const numbered = known.filter(({ matchday, day }) => day && isLeagueMatchday(matchday));
  const matchdays = matchdaysOf(numbered);
  const fixturesOn = groupBy(numbered, ({ matchday }) => matchday);
  let previous = 0;

  return withStraysPlaced(roundsOf(rows)).flatMap((round) => {
    const same = matchdays.find(
      (other) =>
        daysApart(other, round) <= MATCHDAY_SPAN_DAYS &&
        shareNoTeam(fixturesOn.get(other.matchday), round.rows),
    );
    const earlier = matchdays.filter(({ day }) => day < round.day).map(({ matchday }) => matchday);
    const matchday = same?.matchday ?? Math.max(previous, ...earlier) + 1;
    previous = matchday;
    return round.rows.map((row) => ({ ...row, matchday, isMatchdayProposed: true }));
  });
}

function withRangeChecked(row) {
  const { error } = matchdaySchema.safeParse(row.matchday);
  return error ? { ...row, fault: error.issues[0].message } : row;
}

function withClashesFound(rows) {
  const playing = new Map();
  return rows.map((row) => {
    if (row.matchday === null) return row;
    const keyOn = (side) => `${row.matchday} ${row[`${side}TeamId`]}`;
    const busy = ["home", "away"].find((side) => playing.has(keyOn(side)));
    if (busy) {
      const other = playing.get(keyOn(busy));
      const fault = `${row[busy]} gioca già nella giornata ${row.matchday}, alla riga ${other}.`;
      return { ...row, fault };
    }
    playing.set(keyOn("home"), row.row).set(keyOn("away"), row.row);
    return row;
  });
}

/**
 * Gives each row of a league the number under which its match is stored, or a `fault`. It stays
 * null for a row with no number, no date and no one stored match. `stored` has the competition's
 * schedule `entries` and its `entrantIds`.
 */
export function settleMatchdays(sheetRows, stored) {
  const rows = sheetRows.map((row, position) => ({ ...row, position }));
  const numbered = countReturnHalfOn(
    rows.filter(({ matchday }) => matchday !== null),
    { ...stored, entries: stored.entries.filter(({ matchday }) => isLeagueMatchday(matchday)) },
  );
  const unnumbered = rows.filter(({ matchday }) => matchday === null);
  const matches = storedMatchesOf(unnumbered, stored.entries);
  const unknown = unnumbered.filter((row) => !matches.has(row));
  const dated = unknown.filter(({ day }) => day !== null);
  const proposed = proposeMatchdays(dated, [...stored.entries, ...numbered]);

  const settled = [
    ...[...numbered, ...proposed].map(withRangeChecked),
    ...[...matches].map(([row, { matchday }]) => ({ ...row, matchday })),
    ...unknown.filter(({ day }) => day === null),
  ];
  settled.sort((first, second) => first.position - second.position);
  return withClashesFound(settled.map(({ position, ...row }) => row));
}
