import { randomId } from "../newsroomCalls.js";

export async function tourCorrespondents({ desk, reader, competition, match, record, clubId }) {
  const { id: matchId, teamIds, homeScore, awayScore } = match;
  const unused = await desk.call("correspondents.invite", { id: randomId(), clubId });
  await desk.call("correspondents.withdrawInvitation", { id: unused.id, clubId });
  const { code } = await desk.call("correspondents.invite", { id: randomId(), clubId });
  await reader.call("correspondents.join", { code });
  await desk.call("correspondents.listOfClub", { clubId });
  await desk.call("correspondents.listOfTeams", { teamIds });
  await desk.call("correspondents.setPublishing", {
    competitionId: competition.id,
    publishes: true,
  });

  const [{ playerId }] = record.lineups.home.players;
  const result = {
    homeScore: homeScore + 1,
    awayScore,
    scorers: { home: [{ playerId }], away: [] },
  };
  const command = { id: randomId(), type: "recordResult", ...result };
  await reader.call("correspondents.sendResult", { matchId, teamIds, command });
  await desk.call("correspondents.acceptUndisputed", {
    matchIds: [matchId],
    seenCommandIds: [command.id],
  });
  await desk.call("correspondents.remove", { clubId, userId: reader.id });
}
