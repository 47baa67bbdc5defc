import { documentsOf, entriesOf } from "../domain/projections/matchProjections.js";
import { changedEntries, changedFields } from "../lib/mapEntries.js";
import { storeShared } from "./sharedDocuments.js";

function changesIn(project, { before, after }) {
  return changedEntries(before ? project(before) : {}, after ? project(after) : {});
}

// A goal changes little of the match and its record, and is stored sooner if only that is sent.
function storedVersionOf(data, { before, after }) {
  if (data === after.match) return before?.match;
  return data === after.record && before?.record.revision > 0 ? before.record : null;
}

function writeDocument(writer, reference, data, stored) {
  if (stored) writer.update(reference, changedFields(stored, data));
  else writer.set(reference, data);
}

/**
 * Writes all that differs between `before` and `after` in each change of a match; null is a match
 * that does not exist.
 */
export function storeMatches(store, changes) {
  const { db, writer } = store;
  const entriesByPath = {};
  for (const change of changes) {
    for (const [path, data] of changesIn(documentsOf, change)) {
      if (data) writeDocument(writer, db.doc(path), data, storedVersionOf(data, change));
      else writer.delete(db.doc(path));
    }
    const { match } = change.after ?? change.before;
    for (const [path, entry] of changesIn(entriesOf, change)) {
      entriesByPath[path] ??= {};
      entriesByPath[path][match.id] = entry;
    }
  }
  for (const [path, entries] of Object.entries(entriesByPath)) {
    storeShared(store, path, { entries });
  }
}

export function storeMatch(store, before, after) {
  storeMatches(store, [{ before, after }]);
}
