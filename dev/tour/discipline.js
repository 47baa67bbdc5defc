import { create, randomId } from "../newsroomCalls.js";

export async function tourDiscipline({ desk, reader, match, record }) {
  const { id: matchId, competitionId, homeTeamId: teamId, awayTeamId, teamIds, day } = match;
  const [{ playerId }] = record.lineups.home.players;
  const ban = { competitionId, teamId, day, kind: "matches", matches: 2 };

  const id = await create(desk, "Sanction", { ...ban, playerId });
  const decisions = [{ sanction: { ...ban, role: "coach", name: "Rossi Mario" } }];
  await desk.call("inbox.acceptSanctions", { id: randomId(), decisions });
  await desk.call("newsroom.listSanctions", { competitionId });
  await desk.call("newsroom.getSanction", { id });

  await reader.call("stats.getSuspensions", { competitionId, teamIds, matchId });
  await reader.call("stats.getOpponents", { matchId });
  await reader.call("stats.getMeetings", { teamId, opponentId: awayTeamId });
  await desk.call("newsroom.deleteSanction", { id });
}
