import { hasLeague } from "../competitions/competition.js";
import { packRows, unpackRows } from "../packing.js";
import { computeTable } from "./table.js";

const RESULT_FIELDS = ["matchday", "home", "away", "homeScore", "awayScore", "bothLose"];
const SCORER_FIELDS = ["playerId", "name", "teamId", "goals", "penalties"];

// A packed result names a team by its place in this list.
const teamIdsOf = ({ teams }) => Object.keys(teams).sort();

/**
 * All that a competition's screen needs, from its `tableRulesOf` and its results. With those the
 * phone works out the table at any matchday, at home, away or live, without another read.
 */
export function packTable(rules, results) {
  const teamIds = teamIdsOf(rules);
  const rows = results
    .map((result) => ({
      ...result,
      home: teamIds.indexOf(result.homeTeamId),
      away: teamIds.indexOf(result.awayTeamId),
      bothLose: Number(result.bothLose),
    }))
    .filter(({ home, away }) => home !== -1 && away !== -1)
    .sort((first, second) => first.kickoff - second.kickoff || first.matchday - second.matchday);
  return { ...rules, results: packRows(rows, RESULT_FIELDS) };
}

/** A stored table as a competition with its `results`, whose `kickoff` tells only their order. */
export function unpackTable(stored) {
  if (!stored) return null;
  const teamIds = teamIdsOf(stored);
  const results = unpackRows(stored.results, RESULT_FIELDS).map(
    ({ home, away, ...row }, index) => ({
      ...row,
      homeTeamId: teamIds[home],
      awayTeamId: teamIds[away],
      bothLose: Boolean(row.bothLose),
      kickoff: index,
    }),
  );
  return { ...stored, teamIds, results };
}

/** The latest rows of an unpacked table. A cup has none. */
export function rowsOf(table) {
  return hasLeague(table) ? computeTable(table, table.results) : [];
}

export function packScorers(scorers) {
  return { scorers: packRows(scorers, SCORER_FIELDS) };
}

export function unpackScorers(stored) {
  return stored ? unpackRows(stored.scorers, SCORER_FIELDS) : [];
}
