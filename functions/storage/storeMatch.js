import { chunksOf, MAX_QUERY_VALUES } from "../domain/chunks.js";
import { documentsOf, entriesOf } from "../domain/projections/matchProjections.js";
import { commitInBatches } from "../lib/commit.js";
import { changedEntries, changedFields } from "../lib/mapEntries.js";
import { storeShared } from "./sharedDocuments.js";
import { indexMatchTexts } from "./textIndex.js";

const ATTACHED_COLLECTIONS = ["proposals", "matchChanges", "matchRevisions", "commentaries"];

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

async function deleteAttached({ db }, matchIds) {
  for (const collection of ATTACHED_COLLECTIONS) {
    const { docs } = await db
      .collection(collection)
      .where("matchId", "in", matchIds)
      .select()
      .get();
    await commitInBatches({ db }, docs, ({ writer }, { ref }) => writer.delete(ref));
  }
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
    indexMatchTexts(store, change);
    const { match } = change.after ?? change.before;
    for (const [path, entry] of changesIn(entriesOf, change)) {
      entriesByPath[path] ??= {};
      entriesByPath[path][match.id] = entry;
    }
  }
  for (const [path, entries] of Object.entries(entriesByPath)) {
    storeShared(store, path, { entries });
  }
  const deletedIds = changes.filter(({ after }) => !after).map(({ before }) => before.match.id);
  for (const ids of chunksOf(deletedIds, MAX_QUERY_VALUES)) {
    store.refreshAfterCommit(`matches/${ids[0]}`, (context) => deleteAttached(context, ids));
  }
}

export function storeMatch(store, before, after) {
  storeMatches(store, [{ before, after }]);
}
