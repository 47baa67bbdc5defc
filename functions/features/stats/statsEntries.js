import { SIDES, teamOn } from "../../domain/match/sides.js";
import { squadOf } from "../../domain/stats/squads.js";
import { teamMatchOf, teamPerformanceOf } from "../../domain/stats/teamMatch.js";
import { writeMapEntry } from "../../lib/mapEntries.js";
import {
  competitionStatsPath,
  idsOfTeamStats,
  playerStatsPath,
  teamMatchesPath,
  teamStatsPath,
} from "./paths.js";

function entriesOn(state, side) {
  const { match } = state;
  const { id: teamId, name } = teamOn(match, side);
  const teamMatch = teamMatchOf(match, side);
  const entries = { [teamMatchesPath(teamId)]: teamMatch };
  if (match.status !== "finished") return entries;

  const performance = teamPerformanceOf(state, side);
  entries[teamStatsPath(match.competitionId, teamId)] = performance;
  for (const { playerId, tally } of performance.players) {
    entries[playerStatsPath(playerId)] = { ...teamMatch, team: { id: teamId, name }, tally };
  }
  return entries;
}

/** A match's entries in the statistics documents of its teams and players, by path. */
export function statsEntriesOf(state) {
  return Object.assign({}, ...SIDES.map((side) => entriesOn(state, side)));
}

function writeSquad({ db, writer }, teamStatsId, teamStats) {
  const { competitionId, teamId } = idsOfTeamStats(teamStatsId);
  const reference = db.doc(competitionStatsPath(competitionId));
  writeMapEntry(writer, reference, { map: "squads", key: teamId, value: squadOf(teamStats) });
}

export const STATS_SUMMARIES = { teamStats: writeSquad };
