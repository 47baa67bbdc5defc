import { chunksOf, MAX_QUERY_VALUES } from "../domain/chunks.js";
import { notFound } from "../domain/refusal.js";
import { mapConcurrently } from "./mapConcurrently.js";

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

export async function readOne(reader, reference) {
  const [data] = await readAll(reader, [reference]);
  return data;
}

export async function readQuery(query, transaction) {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(dataOf);
}

/** Until the `transaction` ends, no other write can change the answer. Too slow for busy work. */
export async function hasAny(transaction, query) {
  const found = await transaction.get(query.select().limit(1));
  return !found.empty;
}

/** The documents of a query whose array `field` holds any of the values, however many. Each once. */
export async function readHoldingAny(query, field, values) {
  const found = await mapConcurrently(chunksOf([...new Set(values)], MAX_QUERY_VALUES), (chunk) =>
    readQuery(query.where(field, "array-contains-any", chunk)),
  );
  return [...new Map(found.flat().map((data) => [data.id, data])).values()];
}

/** Deletes the document with this id from each of the collections. */
export function deleteDocuments({ db, writer }, collections, id) {
  for (const collection of collections) writer.delete(db.collection(collection).doc(id));
}
