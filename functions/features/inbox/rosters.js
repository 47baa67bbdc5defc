import { readQuery } from "../../lib/documents.js";
import { mapConcurrently } from "../../lib/mapConcurrently.js";

/** A Map by team id. Only a hidden player's owner may learn that a name is theirs. */
export async function readRosters({ db }, teamIds, editorId) {
  const players = db.collection("playerDetails").where("archived", "==", false);

  async function readRoster(teamId) {
    const ofTeam = players.where("teamId", "==", teamId);
    const roster = await readQuery(
      ofTeam.select("firstName", "lastName", "birthYear", "hidden", "ownerId"),
    );
    return [teamId, roster.filter(({ hidden, ownerId }) => !hidden || ownerId === editorId)];
  }

  return new Map(await mapConcurrently([...new Set(teamIds)], readRoster));
}
