import { entitlementFrom } from "../domain/shop/entitlement.js";

export function entitlementRef(db, userId) {
  return db.collection("entitlements").doc(userId);
}

/** Stores an Entitlement that the transaction has read, with one grant set, or removed by null. */
export function writeGrant(transaction, entitlementSnapshot, { grantId, grant, now }) {
  const grants = { ...entitlementSnapshot.get("grants"), [grantId]: grant };
  if (grant === null) delete grants[grantId];

  if (Object.keys(grants).length === 0) {
    transaction.delete(entitlementSnapshot.ref);
  } else {
    transaction.set(entitlementSnapshot.ref, entitlementFrom(entitlementSnapshot.id, grants, now));
  }
}
