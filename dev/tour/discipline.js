import { create, randomId } from "../newsroomCalls.js";

export async function tourDiscipline({ desk, subscriber, match, record }) {
  const { id: matchId, competitionId, homeTeamId: teamId, awayTeamId, teamIds, day } = match;
  const [{ playerId }] = record.lineups.home.players;
  const ban = { competitionId, teamId, day, kind: "matches", matches: 2 };

  const id = await create(desk, "Sanction", { ...ban, playerId });
  const decisions = [{ sanction: { ...ban, role: "coach", name: "Rossi Mario" } }];
  await desk.call("inbox.acceptSanctions", { id: randomId(), decisions });
  await desk.call("newsroom.listSanctions", { competitionId });
  await desk.call("newsroom.getSanction", { id });

  await subscriber.call("stats.getSuspensions", { competitionId, teamIds, matchId });
  await subscriber.call("stats.getOpponents", { matchId });
  await subscriber.call("stats.getMeetings", { teamId, opponentId: awayTeamId });
  await desk.call("newsroom.deleteSanction", { id });
}
