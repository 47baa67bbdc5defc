import { randomId, send } from "../newsroomCalls.js";

const CLUB_ID = "club-0";

function lastPlayedBy(teamId, region) {
  return region.matches
    .map(({ match }) => match)
    .filter((match) => match.status === "finished" && match.teamIds.includes(teamId))
    .sort((first, second) => second.kickoff - first.kickoff)[0];
}

/** Two matches of the correspondent's club lack a result. For one, the desk has their proposal. */
export async function addDemoCorrespondent({ region, users: { desk, correspondent } }) {
  const { code } = await desk.call("correspondents.invite", { id: randomId(), clubId: CLUB_ID });
  await correspondent.call("correspondents.join", { code });

  const matches = ["u16", "u14"].map((category) => lastPlayedBy(`${CLUB_ID}-${category}`, region));
  for (const { id } of matches) await send(desk, id, { type: "takeBack" });

  const [{ id: matchId, teamIds }] = matches;
  const [home, away] = teamIds.map((teamId) =>
    region.players
      .filter((player) => player.teamId === teamId && player.position === "FW" && !player.archived)
      .map((player) => ({ playerId: player.id })),
  );
  const scorers = { home: home.slice(0, 2), away: away.slice(0, 1) };
  const command = { id: randomId(), type: "recordResult", homeScore: 2, awayScore: 1, scorers };
  await correspondent.call("correspondents.sendResult", { matchId, teamIds, command });
}
