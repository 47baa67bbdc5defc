import { readQuery } from "../../lib/documents.js";
import { HANDOVERS, heldBy } from "./handOver.js";
import { refreshStaleCopies } from "./refreshCopies.js";
import { sideBySide } from "./sideBySide.js";

/**
 * Gives all that one editor holds to another, for an operator. It counts what it moved, by kind,
 * and running it again finishes a run that was cut off.
 */
export async function handOverAll(context, move) {
  // An earlier run may have moved a competition and not yet all of its matches.
  await refreshStaleCopies(context);

  const counts = {};
  for (const [kind, handOverOne] of Object.entries(HANDOVERS)) {
    const held = await readQuery(heldBy(context.db, kind, move.fromEditorId));
    await sideBySide(held, ({ id }) => handOverOne(context, id, move));
    counts[kind] = held.length;
  }
  return counts;
}
