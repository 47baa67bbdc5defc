import { notPossibleNow } from "../../../domain/refusal.js";
import { idInputSchema, parseInput } from "../../../domain/schema.js";
import { commitTransaction } from "../../../lib/commit.js";
import { deleteDocuments, hasAny } from "../../../lib/documents.js";
import { readOwned } from "../../../lib/entities.js";
import { requireEditor } from "../../../lib/guards.js";
import { storeHiding } from "../../../storage/hiddenPlayers.js";
import { noteDeletedPlayer } from "../../../storage/importMemory.js";
import { deleteAliases } from "../../../storage/playerAliases.js";
import { markCopiesStale } from "../../../storage/staleCopies.js";
import { requireSettled } from "../../../storage/merges.js";

// Each holds a document under the player's id.
const PLAYER_COLLECTIONS = ["playerDetails", "players", "playerStats"];

/** For up to `MAX_QUERY_VALUES` players. */
export async function requireUnusedPlayers(store, players) {
  const { db } = store;
  const ids = players.map(({ id }) => id);
  const naming = (collection) =>
    db.collection(collection).where("playerIds", "array-contains-any", ids);

  await requireSettled(db, players);
  if (await hasAny(store.reader, naming("matchRecords"))) {
    throw notPossibleNow("Il giocatore compare in una partita: puoi solo archiviarlo.");
  }
  if (await hasAny(store.reader, db.collection("sanctions").where("playerId", "in", ids))) {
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
  if (player.photoUrl) {
    markCopiesStale(store, "player", player, { discardedPictureUrls: [player.photoUrl] });
  }
}

export async function deletePlayer(context, request) {
  const editorId = await requireEditor(context, request);
  const { id } = parseInput(idInputSchema, request.data);

  await commitTransaction(context, async (store) => {
    const player = await readOwned(store, "player", id, editorId);
    await requireUnusedPlayers(store, [player]);
    await noteDeletedPlayer(store, player);
    removePlayer(store, player);
  });
}
