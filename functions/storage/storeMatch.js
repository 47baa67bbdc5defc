import { documentsOf, entriesOf } from "../domain/projections/matchProjections.js";
import { changedEntries, changedFields, writeMapEntries } from "../lib/mapEntries.js";
import { hasSummary } from "./summaries.js";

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

/** Writes matches' entries to shared documents. Returns the paths to pass to `refreshSummaries`. */
export function storeEntries({ db, writer }, entriesByPath) {
  for (const [path, entries] of Object.entries(entriesByPath)) {
    const alsoSet = hasSummary(db.doc(path)) ? { stale: true } : {};
    writeMapEntries(writer, db.doc(path), { map: "matches", entries, alsoSet });
  }
  return Object.keys(entriesByPath).filter((path) => hasSummary(db.doc(path)));
}

/**
 * Writes all that differs between `before` and `after` in each change of a match; null is a match
 * that does not exist. `writer` is a transaction or a batch. Returns what `storeEntries` does.
 */
export function storeMatches({ db, writer }, changes) {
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
  return storeEntries({ db, writer }, entriesByPath);
}

export function storeMatch(store, before, after) {
  return storeMatches(store, [{ before, after }]);
}
