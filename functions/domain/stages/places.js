import { computeTable, levelTeamIdsOf } from "../standings/table.js";

function countMissing(rankedIds, results, meetings) {
  const counts = new Map();
  for (const { homeTeamId, awayTeamId } of results) {
    if (!rankedIds.includes(homeTeamId) || !rankedIds.includes(awayTeamId)) continue;
    const pair = [homeTeamId, awayTeamId].sort().join(" ");
    counts.set(pair, Math.min(meetings, (counts.get(pair) ?? 0) + 1));
  }
  const dueResults = (meetings * rankedIds.length * Math.max(0, rankedIds.length - 1)) / 2;
  const played = [...counts.values()].reduce((sum, count) => sum + count, 0);
  return { dueResults, missingResults: dueResults - played };
}

/**
 * A league's or a group's table, and whether it `isOver`. `levelIds` are the teams that only their
 * names keep apart: none of them has a place until lots are drawn.
 */
export function placesOf(rules, results, { meetings, isFinal }) {
  const rows = computeTable(rules, results);
  const rankedIds = rows.filter(({ position }) => position !== null).map(({ teamId }) => teamId);
  const { dueResults, missingResults } = countMissing(rankedIds, results, meetings);
  const isOver = isFinal || (rows.length > 1 && missingResults === 0);
  const levelIds = isOver ? levelTeamIdsOf(rules, results, rows) : [];
  return { rows, dueResults, missingResults, isOver, levelIds };
}

export function rowAt({ rows }, place) {
  return rows.find(({ position }) => position === place) ?? null;
}

/** Whether a round's "forbice" cancels a tie between sides that are `gap` points apart. */
export function isGapTooWide({ pointsGap }, gap) {
  return pointsGap !== null && gap !== null && gap >= pointsGap;
}
