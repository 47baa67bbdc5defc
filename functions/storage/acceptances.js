import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { DAY } from "../domain/time.js";
import { collectionOf } from "../lib/entities.js";
import { requireOwner } from "../lib/guards.js";
import { storedAcceptance } from "../schemas/work.js";

const UNDONE_WITHIN = 7 * DAY;

export function acceptanceRef(db, id) {
  return db.collection("acceptances").doc(id);
}

/** The players whom an acceptance made or changed. They can be too many for its document to list. */
export function playersOfAcceptance(db, id) {
  return collectionOf(db, "player").where("acceptanceIds", "array-contains", id);
}

/**
 * Starts an acceptance, or goes on with it. Gives the context to make its changes with: each is
 * then marked in its match's history, in the same transaction, and so can be undone.
 */
export async function openAcceptance(context, id, editorId) {
  const { db, now } = context;
  const reference = acceptanceRef(db, id);
  await db.runTransaction(async (transaction) => {
    const stored = await transaction.get(reference);
    if (stored.exists) {
      requireOwner(stored.get("editorId"), editorId);
    } else {
      const expiresAt = Timestamp.fromMillis(now() + UNDONE_WITHIN);
      transaction.set(
        reference,
        storedAcceptance.parse({ editorId, acceptedAt: now(), expiresAt }),
      );
    }
  });
  return { ...context, cause: "inbox", acceptanceId: id };
}

/** Adds to the acceptance's lists, as in `{ matchIds: [...] }`. */
export async function noteAccepted({ db, acceptanceId }, lists) {
  const additions = Object.entries(lists)
    .filter(([, values]) => values.length > 0)
    .map(([list, values]) => [list, FieldValue.arrayUnion(...values)]);
  if (additions.length > 0)
    await acceptanceRef(db, acceptanceId).update(Object.fromEntries(additions));
}
