import { FieldValue } from "firebase-admin/firestore";
import { notPossibleNow } from "../../domain/refusal.js";
import { STAFF_GRANT, STAFF_GRANT_ID } from "../../domain/shop/entitlement.js";
import { entitlementRef, writeGrant } from "../../lib/entitlements.js";
import { roleRef } from "../../lib/guards.js";

/**
 * Makes a user an "editor" or a "reader" again. The role record and the staff Entitlement change
 * together; the `syncRoleClaim` trigger then puts the role into the user's token. Nobody is both an
 * editor and a club's correspondent.
 */
export async function setRole({ db, auth, now }, userId, role) {
  const { email, emailVerified, displayName } = await auth.getUser(userId);
  // Anyone can register any address.
  if (role !== "reader" && !emailVerified) throw notPossibleNow("L'indirizzo non è verificato.");

  await db.runTransaction(async (transaction) => {
    const entitlement = await transaction.get(entitlementRef(db, userId));
    const grant = role === "editor" ? STAFF_GRANT : null;
    writeGrant(transaction, entitlement, { grantId: STAFF_GRANT_ID, grant, now: now() });
    const record = { role, email, displayName: displayName ?? email, clubIds: FieldValue.delete() };
    transaction.set(roleRef(db, userId), record, { merge: true });
  });
}

/**
 * Triggers come late, twice and out of order, so this reads the record as it is now. It notes the
 * claim on the record, which tells the user's phone to fetch a new token. That write runs the
 * trigger once more, which repairs a role that changed meanwhile.
 */
export async function syncRoleClaim({ db, auth }, { params: { userId } }) {
  const record = await roleRef(db, userId).get();
  const role = record.get("role");
  if (role === record.get("claimedRole")) return;

  await auth.setCustomUserClaims(userId, { role });
  await record.ref.update({ claimedRole: role });
}
