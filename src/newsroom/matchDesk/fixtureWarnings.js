import { teamIdsPlayingOn } from "../../../functions/domain/competitions/schedule.js";
import { formatMatchday } from "../../football/matches/labels.js";

/**
 * What is probably a slip in a half-filled `fixture`, but does happen and so can be saved.
 * `matches` are those of its matchday, and `matchId` is the form's own.
 */
export function fixtureWarningsOf(fixture, { competition, matches, matchId }) {
  const { matchday, homeTeamId, awayTeamId } = fixture;
  const others = matches.filter(({ id }) => id !== matchId);
  const playingIds = teamIdsPlayingOn(others, matchday);
  return Object.entries(competition.teams)
    .filter(([id]) => [homeTeamId, awayTeamId].includes(id) && playingIds.includes(id))
    .map(([, team]) => `${team.name} ha già una partita nella ${formatMatchday(matchday)}.`);
}
