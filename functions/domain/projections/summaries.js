import { hasLeague } from "../competitions/competition.js";
import { packSchedule } from "../competitions/matchdayList.js";
import { partsOfCompetitionWeek, weekListingOf } from "../competitions/week.js";
import { followPlan } from "../stages/bracket.js";
import { forecastOf } from "../stages/forecast.js";
import { packBracket } from "../stages/publicBracket.js";
import { packScorers, packTable } from "../standings/publicTable.js";
import { ownResultsOf, scorersOf } from "../standings/standings.js";
import { squadOf } from "../stats/squads.js";
import { competitionStatsPath, idsOfTeamStats } from "./statsPaths.js";

function sumUpLedger(competitionId, ledger) {
  const results = hasLeague(ledger.rules) ? ownResultsOf(ledger) : [];
  const forecast = ledger.plan ? forecastOf(ledger) : [];
  const summaries = {
    [`tables/${competitionId}`]: { ...packTable(ledger.rules, results), forecast },
    [`scorerLists/${competitionId}`]: packScorers(scorersOf(ledger)),
  };
  if (ledger.plan) summaries[`brackets/${competitionId}`] = packBracket(followPlan(ledger).bracket);
  return summaries;
}

function sumUpSchedule(competitionId, schedule) {
  return { [`matchdayLists/${competitionId}`]: packSchedule(schedule) };
}

function sumUpTeamStats(teamStatsId, teamStats) {
  const { competitionId, teamId } = idsOfTeamStats(teamStatsId);
  // The flag asks for the region's leaderboards to be refreshed.
  const summary = { squads: { [teamId]: squadOf(teamStats) }, stale: true };
  return { [competitionStatsPath(competitionId)]: summary };
}

function sumUpCompetitionWeek(competitionWeekId, competitionWeek) {
  const { monday, competitionId } = partsOfCompetitionWeek(competitionWeekId);
  return {
    [`weeks/${monday}`]: { competitions: { [competitionId]: weekListingOf(competitionWeek) } },
  };
}

// Both are by collection.
const SUMMARIES = {
  ledgers: sumUpLedger,
  schedules: sumUpSchedule,
  teamStats: sumUpTeamStats,
  competitionWeeks: sumUpCompetitionWeek,
};
const SHARED_MAPS = { competitionStats: "squads", weeks: "competitions" };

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
