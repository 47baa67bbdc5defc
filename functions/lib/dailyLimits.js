import { Timestamp } from "firebase-admin/firestore";
import { Refusal } from "../domain/refusal.js";
import { DAY, dayOf } from "../domain/time.js";
import { derivedId } from "./derivedId.js";

/**
 * Counts one more use of something by an account, and refuses the one past `max` in an Italian day.
 * The count is named by a hash, so that it does not keep the id. A TTL policy removes it.
 */
export function countTowardsDailyLimit({ db, now }, userId, { name, max, message }) {
  const reference = db.collection("dailyCounts").doc(derivedId(userId, name, dayOf(now())));

  return db.runTransaction(async (transaction) => {
    const count = (await transaction.get(reference)).get("count") ?? 0;
    if (count >= max) throw new Refusal("resource-exhausted", message);
    const expiresAt = Timestamp.fromMillis(now() + 2 * DAY);
    transaction.set(reference, { count: count + 1, expiresAt });
  });
}
