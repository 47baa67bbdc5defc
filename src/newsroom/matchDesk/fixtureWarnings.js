import {
  entriesBesides,
  teamIdsPlayingOn,
} from "../../../functions/domain/competitions/schedule.js";
import { formatMatchday } from "../../football/matches/labels.js";

/**
 * What is probably a slip in a half-filled `fixture`, but does happen and so can be saved.
 * `matchId` is the form's own match.
 */
export function fixtureWarningsOf(fixture, { competition, schedule, matchId }) {
  const { matchday, homeTeamId, awayTeamId } = fixture;
  const playingIds = teamIdsPlayingOn(entriesBesides(schedule, matchId), matchday);
  return Object.entries(competition.teams)
    .filter(([id]) => [homeTeamId, awayTeamId].includes(id) && playingIds.includes(id))
    .map(([, team]) => `${team.name} ha già una partita nella ${formatMatchday(matchday)}.`);
}
