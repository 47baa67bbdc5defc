import { readQuery } from "../../functions/lib/documents.js";
import { changeEntity } from "../../functions/storage/changeEntities.js";
import { finishCopies } from "../../functions/storage/refreshCopies.js";

/**
 * Stores each hidden player whose id can be guessed again, which gives them a new one. It is the last
 * thing that a migration does, so it also moves the follows that phones wrote meanwhile.
 */
export async function replaceGuessableIds(context) {
  const hidden = context.db.collection("playerDetails").where("hidden", "==", true);
  for (const { id } of await readQuery(hidden.where("hasGuessableId", "==", true).select())) {
    await changeEntity(context, "player", id, (player) => player);
  }
  await finishCopies(context, (note) => note.get("kind") === "formerId");
}
