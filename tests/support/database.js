import { DAY } from "../../functions/domain/time.js";
import { entitlementRef, writeGrant } from "../../functions/lib/entitlements.js";

/** Every document of a database, or under one document, by path. */
export async function dumpDatabase(parent) {
  const documents = {};
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      const [snapshot, nested] = await Promise.all([reference.get(), dumpDatabase(reference)]);
      if (snapshot.exists) documents[reference.path] = snapshot.data();
      Object.assign(documents, nested);
    }
  }
  return documents;
}

/** Gives a user a month's subscription, with no store involved. */
export async function subscribe({ db, now }, userId) {
  const grant = { planId: "monthly", expiresAt: now() + 30 * DAY };
  await db.runTransaction(async (transaction) => {
    const entitlement = await transaction.get(entitlementRef(db, userId));
    writeGrant(transaction, entitlement, { grantId: "test", grant, now: now() });
  });
}
