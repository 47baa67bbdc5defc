import { withoutChange } from "../../domain/players/acceptedChanges.js";
import { playerWith } from "../../domain/players/player.js";
import { notPossibleNow } from "../../domain/refusal.js";
import { FIRST_VERSION, versionAfter } from "../../domain/versioning.js";
import { commitTransaction } from "../../lib/commit.js";
import { readAll, readQuery } from "../../lib/documents.js";
import { readEntity, readOwned } from "../../lib/entities.js";
import { mapConcurrently } from "../../lib/mapConcurrently.js";
import { playersOfAcceptance } from "../../storage/acceptances.js";
import { storeEntity } from "../../storage/changeEntities.js";
import { withHidingChecked } from "../../storage/hiddenPlayers.js";
import { deleteAliases } from "../../storage/playerAliases.js";
import { removePlayer, requireUnusedPlayer } from "../newsroom/players/deletePlayer.js";
import { succeeds } from "./succeeds.js";

async function removeNewPlayer(store, player) {
  // Without a hidden player's record, the next roster would publish the name.
  if (player.hidden || player.photoUrl || player.version !== FIRST_VERSION.version) {
    throw notPossibleNow("Nel frattempo il giocatore è cambiato.");
  }
  await requireUnusedPlayer(store, player);
  removePlayer(store, player);
}

/** Says whether all of the change went back. */
async function takeChangeBack(store, stored, change) {
  const { player, wasEdited } = withoutChange(stored, change);
  const { firstName, lastName } = player;
  const team = await readEntity(store, "team", player.teamId);
  const restored = playerWith(
    { ...player, ...versionAfter(stored) },
    { firstName, lastName },
    team,
  );
  storeEntity(store, "player", stored, await withHidingChecked(store.db, restored));
  deleteAliases(store, { aliases: change.newAliases });
  return !wasEdited;
}

/** Takes back what an acceptance did to players. Gives the public names of those who keep some. */
export async function undoRoster(context, { id: acceptanceId, editorId }) {
  const { db } = context;
  const players = await readQuery(playersOfAcceptance(db, acceptanceId).select());
  const keptIds = new Set();

  async function undoPlayer(store, id) {
    const player = await readOwned(store, "player", id, editorId);
    const change = player.acceptedChanges?.find((one) => one.acceptanceId === acceptanceId);
    if (!change) await removeNewPlayer(store, player);
    else if (!(await takeChangeBack(store, player, change))) keptIds.add(id);
  }

  await mapConcurrently(players, async ({ id }) => {
    const undoing = commitTransaction(context, (store) => undoPlayer(store, id));
    if (!(await succeeds(undoing))) keptIds.add(id);
  });
  const references = [...keptIds].map((id) => db.collection("players").doc(id));
  return (await readAll(db, references)).filter(Boolean).map(({ name }) => name);
}
