import { standingsOf } from "../standings/standings.js";
import { squadOf } from "../stats/squads.js";
import { competitionStatsPath, idsOfTeamStats } from "./statsPaths.js";

function sumUpLedger(competitionId, ledger) {
  return { [`standings/${competitionId}`]: standingsOf(ledger) };
}

function sumUpTeamStats(teamStatsId, teamStats) {
  const { competitionId, teamId } = idsOfTeamStats(teamStatsId);
  return { [competitionStatsPath(competitionId)]: { squads: { [teamId]: squadOf(teamStats) } } };
}

// Both are by collection.
const SUMMARIES = { ledgers: sumUpLedger, teamStats: sumUpTeamStats };
const SHARED_MAPS = { competitionStats: "squads" };

export const SUMMED_COLLECTIONS = Object.keys(SUMMARIES);

export function hasSummary(path) {
  const [collection] = path.split("/");
  return collection in SUMMARIES;
}

/** The documents that sum up the one at `path`, by path. */
export function summariesOf(path, data) {
  const [collection, id] = path.split("/");
  return hasSummary(path) ? SUMMARIES[collection](id, data) : {};
}

/**
 * Where several summaries fill one document, the map in which each has its own entries. Null where
 * a summary is the whole document.
 */
export function sharedMapOf(summaryPath) {
  const [collection] = summaryPath.split("/");
  return SHARED_MAPS[collection] ?? null;
}
