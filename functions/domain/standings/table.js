import { SIDES, teamIdOn } from "../match/sides.js";
import { compareNames } from "../search.js";
import { resultFor } from "./result.js";

const POINTS = { won: 3, drawn: 1, lost: 0 };
const FORM_LENGTH = 5;

/** The part of a competition that its table and its bracket depend on, or are shown with. */
export function tableRulesOf(competition) {
  const { ownerId, formula, teams, tieBreak, penalties, exclusions, tieOrders } = competition;
  const { name, season, seriesId, liveCovered, zones, stageNames = [] } = competition;
  const shown = { name, season, seriesId, liveCovered, zones, stageNames };
  return { ownerId, formula, teams, tieBreak, penalties, exclusions, tieOrders, ...shown };
}

function emptyRow(teamId) {
  return { teamId, played: 0, won: 0, drawn: 0, lost: 0, gf: 0, ga: 0, points: 0, form: [] };
}

/** A row for each team, by id, from the results among those teams alone. */
function tally(teamIds, results, sides) {
  const rows = new Map(teamIds.map((teamId) => [teamId, emptyRow(teamId)]));
  const counted = results.filter(
    (result) => rows.has(result.homeTeamId) && rows.has(result.awayTeamId),
  );
  for (const result of counted) {
    for (const side of sides) {
      const row = rows.get(teamIdOn(result, side));
      const { gf, ga, outcome } = resultFor(side, result);
      row.played += 1;
      row[outcome] += 1;
      row.gf += gf;
      row.ga += ga;
      row.points += POINTS[outcome];
      row.form = [...row.form, outcome].slice(-FORM_LENGTH);
    }
  }
  return rows;
}

const byPoints = (first, second) => second.points - first.points;
const byGoalDifference = (first, second) => second.gf - second.ga - (first.gf - first.ga);

/** The "classifica avulsa": teams level on points are ranked by their matches with each other. */
function headToHeadOrder(rows, results) {
  const miniTables = new Map();
  for (const points of new Set(rows.map((row) => row.points))) {
    const tiedIds = rows.filter((row) => row.points === points).map(({ teamId }) => teamId);
    miniTables.set(points, tally(tiedIds, results, SIDES));
  }
  const miniRow = (row) => miniTables.get(row.points).get(row.teamId);
  return (first, second) =>
    byPoints(miniRow(first), miniRow(second)) || byGoalDifference(miniRow(first), miniRow(second));
}

function orderByAllCounts(rows, results, tieBreak) {
  const byHeadToHead = tieBreak === "headToHead" ? headToHeadOrder(rows, results) : () => 0;
  return (first, second) =>
    byPoints(first, second) ||
    byHeadToHead(first, second) ||
    byGoalDifference(first, second) ||
    second.gf - first.gf;
}

/** The teams of a whole `table` that nothing but their names keeps apart from another. */
export function levelTeamIdsOf(rules, results, table) {
  const rows = table.filter(({ position }) => position !== null);
  const compare = orderByAllCounts(rows, results, rules.tieBreak);
  const areLevel = (row, other) =>
    row !== other && compare(row, other) === 0 && !(row.settledBy && other.settledBy);
  return rows.filter((row) => rows.some((other) => areLevel(row, other))).map((row) => row.teamId);
}

/** Those of an order's teams that are level swap places to follow it, and note its `reason`. */
function withTieOrder(rows, { reason, teamIds }, compare) {
  const listed = teamIds.flatMap((teamId) => rows.filter((row) => row.teamId === teamId));
  return rows.map((row) => {
    const tied = listed.filter((other) => compare(row, other) === 0);
    if (tied.length < 2 || !tied.includes(row)) return row;
    const place = rows.filter((other) => tied.includes(other)).indexOf(row);
    return { ...tied[place], settledBy: reason };
  });
}

/**
 * The rows of a table in order, with `form` oldest first. `rules` is a competition or its
 * `tableRulesOf`. `matchday` stops the table there. `side` counts only home or only away matches;
 * penalties and the head-to-head tie-break belong to the whole table and are left out of those.
 * Lots and deciders apply only to the latest whole table. Excluded teams come last, with a null
 * position.
 */
export function computeTable(rules, results, { matchday = Infinity, side = null } = {}) {
  const excludedIds = rules.exclusions.map(({ teamId }) => teamId);
  const teamIds = Object.keys(rules.teams);
  const rankedIds = teamIds.filter((teamId) => !excludedIds.includes(teamId));
  const counted = results
    .filter((result) => result.matchday <= matchday)
    .sort((first, second) => first.kickoff - second.kickoff || first.matchday - second.matchday);

  const rowsById = tally(rankedIds, counted, side ? [side] : SIDES);
  for (const { teamId, points } of side ? [] : rules.penalties) {
    if (rowsById.has(teamId)) rowsById.get(teamId).points -= points;
  }

  let rows = [...rowsById.values()];
  const byAllCounts = orderByAllCounts(rows, counted, side ? "goalDifference" : rules.tieBreak);
  const nameOf = ({ teamId }) => rules.teams[teamId].name;
  rows.sort(
    (first, second) => byAllCounts(first, second) || compareNames(nameOf(first), nameOf(second)),
  );

  const isLatestWhole = !side && counted.length === results.length;
  for (const order of isLatestWhole ? rules.tieOrders : []) {
    // A decider is played by teams that are level on points, whatever their goals.
    rows = withTieOrder(rows, order, order.reason === "decider" ? byPoints : byAllCounts);
  }

  const unranked = teamIds.filter((teamId) => excludedIds.includes(teamId)).sort();
  return [
    ...rows.map((row, index) => ({ ...row, position: index + 1 })),
    ...unranked.map((teamId) => ({ ...emptyRow(teamId), position: null })),
  ];
}
