import { chunksOf } from "../domain/chunks.js";
import { notFound } from "../domain/refusal.js";

const WRITES_PER_BATCH = 400;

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

export async function hasAny(query) {
  const found = await query.select().limit(1).get();
  return !found.empty;
}

/** Calls `write(batch, item)` for each item. The writes of one item always share a batch. */
export async function writeInBatches(db, items, write, itemsPerBatch = WRITES_PER_BATCH) {
  for (const chunk of chunksOf(items, itemsPerBatch)) {
    const batch = db.batch();
    for (const item of chunk) write(batch, item);
    await batch.commit();
  }
}
