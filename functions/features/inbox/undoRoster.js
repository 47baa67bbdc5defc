import { chunksOf, MAX_QUERY_VALUES } from "../../domain/chunks.js";
import { withoutChange } from "../../domain/players/acceptedChanges.js";
import { playerWith } from "../../domain/players/player.js";
import { notPossibleNow } from "../../domain/refusal.js";
import { FIRST_VERSION, versionAfter } from "../../domain/versioning.js";
import { commitTransaction } from "../../lib/commit.js";
import { readAll, readQuery } from "../../lib/documents.js";
import { entityRef, readEntity, readOwned, requireEntity } from "../../lib/entities.js";
import { requireOwner } from "../../lib/guards.js";
import { mapConcurrently } from "../../lib/mapConcurrently.js";
import { playersOfAcceptance } from "../../storage/acceptances.js";
import { storeEntity } from "../../storage/changeEntities.js";
import { withHidingChecked } from "../../storage/hiddenPlayers.js";
import { deleteAliases } from "../../storage/playerAliases.js";
import { removePlayer, requireUnusedPlayers } from "../newsroom/players/deletePlayer.js";
import { succeeds } from "./succeeds.js";

// Without a hidden player's details, the next roster would publish the name.
function hasChanged({ hidden, photoUrl, version }) {
  return hidden || photoUrl || version !== FIRST_VERSION.version;
}

/** Removes all of the players or none. */
async function removeNewPlayers(store, ids, editorId) {
  const snapshots = await store.reader.getAll(
    ...ids.map((id) => entityRef(store.db, "player", id)),
  );
  const players = snapshots.map((snapshot) => requireEntity("player", snapshot));
  for (const { ownerId } of players) requireOwner(ownerId, editorId);
  if (players.some(hasChanged)) throw notPossibleNow("Nel frattempo il giocatore è cambiato.");

  await requireUnusedPlayers(store, players);
  for (const player of players) removePlayer(store, player);
}

/** Gives the ids of those who must stay. Hardly any must, so all are first tried together. */
async function removeUnused(context, ids, editorId) {
  const removing = commitTransaction(context, (store) => removeNewPlayers(store, ids, editorId));
  if (await succeeds(removing)) return [];
  if (ids.length === 1) return ids;
  return (await mapConcurrently(ids, (id) => removeUnused(context, [id], editorId))).flat();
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
  const changeOf = (player) =>
    player.acceptedChanges?.find((one) => one.acceptanceId === acceptanceId);
  const players = await readQuery(playersOfAcceptance(db, acceptanceId).select("acceptedChanges"));
  const newIds = players.filter((player) => !changeOf(player)).map(({ id }) => id);
  const staying = await mapConcurrently(chunksOf(newIds, MAX_QUERY_VALUES), (ids) =>
    removeUnused(context, ids, editorId),
  );
  const keptIds = new Set(staying.flat());

  async function undoChange(store, id) {
    const player = await readOwned(store, "player", id, editorId);
    const change = changeOf(player);
    if (change && !(await takeChangeBack(store, player, change))) keptIds.add(id);
  }

  await mapConcurrently(players.filter(changeOf), async ({ id }) => {
    const undoing = commitTransaction(context, (store) => undoChange(store, id));
    if (!(await succeeds(undoing))) keptIds.add(id);
  });
  const references = [...keptIds].map((id) => db.collection("players").doc(id));
  return (await readAll(db, references)).filter(Boolean).map(({ name }) => name);
}
