import { notFound } from "../domain/refusal.js";

/** A snapshot's data with its id, or null when there is no such document. */
export function dataOf(snapshot) {
  return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
}

export function requireData(snapshot, missingMessage) {
  if (!snapshot.exists) throw notFound(missingMessage);
  return dataOf(snapshot);
}

/** Reads many documents in one round trip. `reader` is the database or a transaction. */
export async function readAll(reader, references) {
  if (references.length === 0) return [];
  const snapshots = await reader.getAll(...references);
  return snapshots.map(dataOf);
}

export async function readQuery(query) {
  const snapshot = await query.get();
  return snapshot.docs.map(dataOf);
}

/** Until the `transaction` ends, no other write can change the answer. Too slow for busy work. */
export async function hasAny(transaction, query) {
  const found = await transaction.get(query.select().limit(1));
  return !found.empty;
}

/** Deletes the document with this id from each of the collections. */
export function deleteDocuments({ db, writer }, collections, id) {
  for (const collection of collections) writer.delete(db.collection(collection).doc(id));
}
