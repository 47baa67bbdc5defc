import { FieldValue } from "firebase-admin/firestore";
import { followIdOf, newFollow } from "../functions/domain/alerts/follow.js";

/** Stores a follow with no call to the server. `targetId` is the id of the target's document. */
export async function storeFollow({ db, now }, { userId, targetType, targetId, notify }) {
  const target = (await db.doc(`${targetType}s/${targetId}`).get()).data();
  const follow = newFollow({ userId, targetType, target, now: now() });
  const switches = { ...follow.notify, ...notify };
  await db.doc(`follows/${followIdOf(follow)}`).set({ ...follow, notify: switches });
}

/** Adds to a batch what attaches a phone to an account, and gives the batch. */
export function writePhone(db, batch, { userId, token, platform = "android" }) {
  const phones = FieldValue.arrayUnion({ token, platform });
  return batch
    .set(db.doc(`pushTokens/${token}`), { userId, platform })
    .set(db.doc(`phoneLists/${userId}`), { phones }, { merge: true });
}
