import { readQuery } from "../../../lib/documents.js";
import { mapConcurrently } from "../../../lib/mapConcurrently.js";
import { refreshCopies } from "../../../storage/staleCopies.js";
import { HANDOVERS, heldBy } from "./handOver.js";

/** How many documents of each kind an editor owns or works on. */
export async function countHeldBy({ db }, editorId) {
  const counts = {};
  for (const kind of Object.keys(HANDOVERS)) {
    const snapshot = await heldBy(db, kind, editorId).count().get();
    counts[kind] = snapshot.data().count;
  }
  return counts;
}

/** Gives all that one editor holds to another. Running it again finishes a run that was cut off. */
export async function handOverAll(context, move) {
  const { db } = context;
  // An earlier run may have moved a competition and not yet all of its matches.
  const unfinished = await db.collection("staleCopies").where("kind", "==", "competition").get();
  for (const note of unfinished.docs) await refreshCopies(context, note);

  for (const [kind, handOverOne] of Object.entries(HANDOVERS)) {
    const held = await readQuery(heldBy(db, kind, move.fromEditorId));
    await mapConcurrently(held, ({ id }) => handOverOne(context, id, move));
  }
}
