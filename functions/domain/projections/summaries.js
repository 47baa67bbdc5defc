import { followPlan } from "../stages/bracket.js";
import { forecastOf } from "../stages/forecast.js";
import { standingsOf } from "../standings/standings.js";
import { squadOf } from "../stats/squads.js";
import { competitionStatsPath, idsOfTeamStats } from "./statsPaths.js";

function sumUpLedger(competitionId, ledger) {
  const standings = standingsOf(ledger);
  if (!ledger.plan) return { [`standings/${competitionId}`]: standings };
  return {
    [`standings/${competitionId}`]: { ...standings, forecast: forecastOf(ledger) },
    [`brackets/${competitionId}`]: followPlan(ledger).bracket,
  };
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
