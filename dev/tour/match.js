import { saturdayFor } from "../../functions/domain/match/weekend.js";
import { randomId, send } from "../newsroomCalls.js";

async function tourProposal(desk, colleague, { id: matchId, homeTeamId: teamId }) {
  const event = { type: "yellow", teamId, minute: 40 };
  const commands = [{ id: randomId(), type: "addEvent", at: Date.now(), event }];
  const { id } = await colleague.call("proposals.send", { matchId, kind: "taps", commands });

  const { score } = await desk.call("proposals.preview", { id });
  await desk.call("proposals.decline", { id });
  await desk.call("proposals.accept", { id, score });

  const { changes } = await desk.call("matches.getHistory", { matchId });
  await desk.call("matches.restore", { matchId, revision: changes[0].revision });
}

export async function tourMatch({ desk, colleague, subscriber, competition, match, record }) {
  const { id: matchId, homeTeamId: teamId } = match;
  const [{ playerId }] = record.lineups.home.players;

  await desk.call("matches.getRecord", { matchId });
  await desk.call("matches.getWeekend", { saturday: saturdayFor(match.day) });
  const missedGoal = {
    type: "addEvent",
    event: { type: "goal", teamId, playerId, minute: 30 },
    newResult: { homeScore: match.homeScore + 1, awayScore: match.awayScore },
  };
  await send(desk, matchId, { type: "reopen" }, missedGoal);
  const commands = [{ id: randomId(), type: "close" }];
  await desk.call("matches.applyToMatches", { matches: [{ matchId, commands }] });
  await tourProposal(desk, colleague, match);

  const fields = { minute: 45, addedTime: 1, text: "Un palo per parte." };
  await desk.call("matches.saveUpdate", { matchId, id: randomId(), updateId: randomId(), fields });
  await subscriber.call("matches.getUpdates", { matchId });

  await subscriber.call("stats.getBoxScore", { matchId });
  await subscriber.call("stats.getPlayerProfile", { playerId, season: competition.season });
  await subscriber.call("stats.getTeamProfile", { teamId, competitionId: competition.id });
  const { season, category } = competition;
  await subscriber.call("stats.getCategoryScorers", { season, category });
  await subscriber.call("stats.getLeaderboard", {
    season,
    competitionId: competition.id,
    metric: "minutes",
    minimumMinutes: 90,
  });
}
