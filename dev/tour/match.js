import { send } from "../newsroomCalls.js";

export async function tourMatch({ desk, reader, competition, match, record }) {
  const { id: matchId, homeTeamId: teamId } = match;
  const [{ playerId }] = record.lineups.home.players;

  await desk.call("matches.getRecord", { matchId });
  const missedGoal = {
    type: "addEvent",
    event: { type: "goal", teamId, playerId, minute: 30 },
    newResult: { homeScore: match.homeScore + 1, awayScore: match.awayScore },
  };
  await send(desk, matchId, { type: "reopen" }, missedGoal, { type: "close" });

  await reader.call("stats.getBoxScore", { matchId });
  await reader.call("stats.getPlayerProfile", { playerId, season: competition.season });
  await reader.call("stats.getTeamProfile", { teamId, competitionId: competition.id });
  await reader.call("stats.getLeaderboard", {
    competitionId: competition.id,
    metric: "minutes",
    minimumMinutes: 90,
  });
}
