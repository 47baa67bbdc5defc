import { entitlementRef } from "../../lib/entitlements.js";
import { roleRef } from "../../lib/guards.js";
import { leaveTombstone } from "../../lib/tombstones.js";
import * as alerts from "../alerts/accountData.js";
import * as billing from "../billing/accountData.js";
import * as correspondents from "../correspondents/accountData.js";
import { columnNamesRef } from "../imports/columnNames.js";
import * as media from "../media/accountData.js";

// Each feature moves and erases what it holds for an account. Every step is safe to run again.
const HOLDERS = [alerts, billing, media];

export async function moveAccount(context, fromUserId, toUserId) {
  for (const holder of HOLDERS) await holder.moveAccountData(context, fromUserId, toUserId);
}

/**
 * The tombstone comes first, so that another phone cannot write behind the erasure. The login goes
 * last, so that a reader whose deletion was cut off can sign in and finish it.
 */
export async function eraseAccount(context, userId) {
  const { db, auth } = context;
  await leaveTombstone(context, userId);
  for (const holder of HOLDERS) await holder.eraseAccountData(context, userId);
  // Only guests are moved, and no guest is a correspondent.
  await correspondents.eraseAccountData(context, userId);

  const batch = db.batch();
  batch.delete(entitlementRef(db, userId));
  batch.delete(roleRef(db, userId));
  batch.delete(db.collection("users").doc(userId));
  batch.delete(db.collection("guestPasses").doc(userId));
  batch.delete(columnNamesRef(db, userId));
  await batch.commit();

  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== "auth/user-not-found") throw error;
  }
}
