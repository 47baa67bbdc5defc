import { SIDES, teamOn } from "../match/sides.js";
import { teamMatchOf, teamPerformanceOf } from "../stats/teamMatch.js";
import { playerStatsPath, teamMatchesPath, teamStatsPath } from "./statsPaths.js";

function entriesOn(state, side) {
  const { match } = state;
  const { id: teamId, name } = teamOn(match, side);
  const teamMatch = teamMatchOf(match, side);
  const entries = { [teamMatchesPath(teamId)]: teamMatch };
  if (match.status !== "finished") return entries;

  const performance = teamPerformanceOf(state, side);
  // A play-off counts in careers, and in none of its league's figures.
  if (!match.stage?.followsLeague)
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
