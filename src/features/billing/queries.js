import { doc } from "firebase/firestore";

/** Kept offline so that a subscriber without signal is not asked to pay. It unlocks nothing. */
export function entitlementSource(userId) {
  return {
    key: ["user", userId, "entitlement"],
    target: (db) => doc(db, "entitlements", userId),
    keepOffline: true,
  };
}
