import { FieldValue } from "firebase-admin/firestore";

export function staleCopiesRef(db, kind, id) {
  return db.collection("staleCopies").doc(`${kind}-${id}`);
}

/**
 * Notes that the copies of a "competition", "team" or "player" are out of date, and which of its
 * pictures must go. Write it with the change, and call `refreshCopies` once that is committed.
 */
export function markCopiesStale({ db, writer }, kind, id, discardedPictureUrl = null) {
  // Firestore keeps the update time of a document that a write leaves as it was: hence the count.
  const note = { kind, id, changeCount: FieldValue.increment(1) };
  if (discardedPictureUrl) note.discardedPictureUrls = FieldValue.arrayUnion(discardedPictureUrl);
  writer.set(staleCopiesRef(db, kind, id), note, { merge: true });
}
