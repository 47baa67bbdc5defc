import { notPossibleNow } from "../../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../../domain/schema.js";
import { commitTransaction } from "../../../lib/commit.js";
import { deleteDocuments, hasAny } from "../../../lib/documents.js";
import { readOwned } from "../../../lib/entities.js";
import { requireEditor } from "../../../lib/guards.js";
import { storeHiding } from "../../../storage/hiddenPlayers.js";
import { noteDeletedPlayer } from "../../../storage/importMemory.js";
import { pictureUrlsOf } from "../../../storage/pictures.js";
import { deleteAliases } from "../../../storage/playerAliases.js";
import { markCopiesStale } from "../../../storage/staleCopies.js";
import { requireSettled } from "../../../storage/merges.js";

const inputSchema = z.object({ id: idSchema });

// Each holds a document under the player's id.
const PLAYER_COLLECTIONS = ["playerDetails", "players", "playerStats"];

export async function requireUnusedPlayer(store, player) {
  const { db } = store;
  const { id } = player;
  const naming = (collection) => db.collection(collection).where("playerIds", "array-contains", id);

  await requireSettled(db, [player]);
  if (await hasAny(store.reader, naming("matchRecords"))) {
    throw notPossibleNow("Il giocatore compare in una partita: puoi solo archiviarlo.");
  }
  if (await hasAny(store.reader, db.collection("sanctions").where("playerId", "==", id))) {
    throw notPossibleNow("Il giocatore ha un provvedimento disciplinare: puoi solo archiviarlo.");
  }
  if (await hasAny(store.reader, naming("columns"))) {
    throw notPossibleNow("Una rubrica cita il giocatore: puoi solo archiviarlo.");
  }
}

export function removePlayer(store, player) {
  deleteDocuments(store, PLAYER_COLLECTIONS, player.id);
  deleteAliases(store, player);
  storeHiding(store, player, null);
  markCopiesStale(store, "player", player, { discardedPictureUrls: pictureUrlsOf(player) });
}

export async function deletePlayer(context, request) {
  const editorId = await requireEditor(context, request);
  const { id } = parseInput(inputSchema, request.data);

  await commitTransaction(context, async (store) => {
    const player = await readOwned(store, "player", id, editorId);
    await requireUnusedPlayer(store, player);
    await noteDeletedPlayer(store, player);
    removePlayer(store, player);
  });
}
