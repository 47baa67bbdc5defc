import {
  entriesBesides,
  teamIdsPlayingOn,
} from "../../../functions/domain/competitions/schedule.js";
import { isInSeason } from "../../../functions/domain/competitions/season.js";
import { formatMatchday } from "../../football/matches/labels.js";

/**
 * What is probably a slip in a half-filled `fixture`, but does happen and so can be saved.
 * `matchId` is the form's own match.
 */
export function fixtureWarningsOf(fixture, { competition, schedule, matchId }) {
  const { matchday, day, homeTeamId, awayTeamId } = fixture;
  const playingIds = teamIdsPlayingOn(entriesBesides(schedule, matchId), matchday);
  const warnings = Object.entries(competition.teams)
    .filter(([id]) => [homeTeamId, awayTeamId].includes(id) && playingIds.includes(id))
    .map(([, team]) => `${team.name} ha già una partita nella ${formatMatchday(matchday)}.`);

  if (day && !isInSeason(day, competition.season)) {
    warnings.push(`La data è fuori dalla stagione ${competition.season}.`);
  }
  return warnings;
}
