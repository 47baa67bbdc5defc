import { notPossibleNow } from "../../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../../domain/schema.js";
import { commitTransaction } from "../../../lib/commit.js";
import { deleteDocuments, hasAny } from "../../../lib/documents.js";
import { readOwned } from "../../../lib/entities.js";
import { requireEditor } from "../../../lib/guards.js";
import { markCopiesStale } from "../../../storage/staleCopies.js";

const inputSchema = z.object({ id: idSchema });

// Each holds a document under the player's id.
const PLAYER_COLLECTIONS = ["playerDetails", "players", "playerStats"];

export async function deletePlayer(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { id } = parseInput(inputSchema, request.data);
  const isNamedIn = (collection) =>
    hasAny(db.collection(collection).where("playerIds", "array-contains", id));
  const isInMatch = await isNamedIn("matchRecords");
  const isInColumn = await isNamedIn("columns");

  await commitTransaction(context, async (store) => {
    const player = await readOwned(store, "player", id, editorId);
    if (isInMatch) {
      throw notPossibleNow("Il giocatore compare in una partita: puoi solo archiviarlo.");
    }
    if (isInColumn) throw notPossibleNow("Una rubrica cita il giocatore: puoi solo archiviarlo.");

    deleteDocuments(store, PLAYER_COLLECTIONS, id);
    markCopiesStale(store, "player", id, player.photoUrl);
  });
}
