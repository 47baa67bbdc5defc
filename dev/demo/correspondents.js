import { randomId, send } from "../newsroomCalls.js";
import { forwardsOf, lastPlayedBy } from "./findInRegion.js";

const CLUB_ID = "club-0";

/** Two matches of the correspondent's club lack a result. For one, the desk has their proposal. */
export async function addDemoCorrespondent({ region, users: { desk, correspondent } }) {
  const { code } = await desk.call("correspondents.invite", { id: randomId(), clubId: CLUB_ID });
  await correspondent.call("correspondents.join", { code });

  const matches = ["u16", "u14"].map(
    (category) => lastPlayedBy(region, `${CLUB_ID}-${category}`).match,
  );
  for (const { id } of matches) await send(desk, id, { type: "takeBack" });

  const [{ id: matchId, teamIds }] = matches;
  const [home, away] = teamIds.map((teamId) =>
    forwardsOf(region, teamId).map(({ id }) => ({ playerId: id })),
  );
  const scorers = { home: home.slice(0, 2), away: away.slice(0, 1) };
  const command = { id: randomId(), type: "recordResult", homeScore: 2, awayScore: 1, scorers };
  await correspondent.call("correspondents.sendResult", { matchId, teamIds, command });
}
