import { createHash } from "node:crypto";
import { Timestamp } from "firebase-admin/firestore";
import { DAY } from "../domain/time.js";

/** Named by a hash, so that it does not keep the id. `firestore.rules` finds it the same way. */
export function tombstoneRef(db, userId) {
  return db.collection("tombstones").doc(createHash("sha256").update(userId).digest("hex"));
}

/** Marks an account as deleted for longer than its tokens last. A TTL policy removes the mark. */
export function leaveTombstone({ db, now }, userId) {
  return tombstoneRef(db, userId).set({ expiresAt: Timestamp.fromMillis(now() + DAY) });
}
