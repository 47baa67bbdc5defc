import { changedEntries, writeMapEntry } from "../../lib/mapEntries.js";
import { documentsOf, entriesOf } from "./projections.js";
import { hasSummary } from "./summaries.js";

function changesIn(project, before, after) {
  return changedEntries(before ? project(before) : {}, after ? project(after) : {});
}

/**
 * Writes all that differs between two states of a match; null is a match that does not exist.
 * `writer` is a transaction or a batch. Returns the paths to pass to `refreshSummaries`.
 */
export function storeMatch({ db, writer }, before, after) {
  for (const [path, data] of changesIn(documentsOf, before, after)) {
    if (data) writer.set(db.doc(path), data);
    else writer.delete(db.doc(path));
  }

  const stalePaths = [];
  const key = (after ?? before).match.id;
  for (const [path, value] of changesIn(entriesOf, before, after)) {
    const reference = db.doc(path);
    const alsoSet = hasSummary(reference) ? { stale: true } : {};
    writeMapEntry(writer, reference, { map: "matches", key, value, alsoSet });
    if (alsoSet.stale) stalePaths.push(path);
  }
  return stalePaths;
}
