import { randomId } from "../newsroomCalls.js";

export async function tourInbox({ desk, match }) {
  const { id: matchId, homeTeamId, awayTeamId, homeScore, awayScore } = match;
  const text = `${match.homeTeam.name} - ${match.awayTeam.name} ${homeScore}-${awayScore}`;
  await desk.call("inbox.read", { source: { text } });

  const id = randomId();
  const fact = { kind: "result", homeScore, awayScore };
  const spelling = { teamId: homeTeamId, text: "Biancoverdi" };
  await desk.call("inbox.accept", {
    id,
    decisions: [{ matchId, homeTeamId, awayTeamId, fact, spelling }],
  });
  await desk.call("inbox.listAcceptances");
  await desk.call("inbox.undo", { id });
}
