import { readQuery } from "../../../lib/documents.js";
import { mapConcurrently } from "../../../lib/mapConcurrently.js";
import { finishCopies } from "../../../storage/refreshCopies.js";
import { handOverSeasons } from "./coverage.js";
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
  await handOverSeasons(context, move);
  for (const [kind, handOverOne] of Object.entries(HANDOVERS)) {
    // A match that is still to follow its competition must not be handed over on its own.
    await finishCopies(context, (note) => note.get("kind") === "competition");
    const held = await readQuery(heldBy(db, kind, move.fromEditorId));
    await mapConcurrently(held, ({ id }) => handOverOne(context, id, move));
  }
}
