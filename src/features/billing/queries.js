import { doc } from "firebase/firestore";
import { userKeyOf } from "../../lib/queryKeys.js";

/** Kept offline so that a subscriber without signal is not asked to pay. It unlocks nothing. */
export function entitlementSource(userId) {
  return {
    key: userKeyOf(userId, "entitlement"),
    target: (db) => doc(db, "entitlements", userId),
    keepOffline: true,
  };
}
