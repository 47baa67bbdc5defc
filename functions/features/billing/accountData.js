import { entitlementFrom } from "../../domain/shop/entitlement.js";
import { commitInBatches } from "../../lib/commit.js";
import { readAll } from "../../lib/documents.js";
import { entitlementRef } from "../../lib/entitlements.js";
import { checkoutsOf, receiptsOf } from "./references.js";

async function referencesOwnedBy(collection, userId) {
  const { docs } = await collection.where("userId", "==", userId).select().get();
  return docs.map((snapshot) => snapshot.ref);
}

async function updateOwned(db, collection, userId, fields) {
  const references = await referencesOwnedBy(collection, userId);
  await commitInBatches({ db }, references, ({ writer }, reference) =>
    writer.update(reference, fields),
  );
}

function moveGrants({ db, now }, fromUserId, toUserId) {
  const source = entitlementRef(db, fromUserId);
  const target = entitlementRef(db, toUserId);

  return db.runTransaction(async (transaction) => {
    const [moved, own] = await readAll(transaction, [source, target]);
    if (!moved) return;
    transaction.set(target, entitlementFrom(toUserId, { ...moved.grants, ...own?.grants }, now()));
    transaction.delete(source);
  });
}

/** In this order, a renewal that arrives halfway still ends up with the new account. */
export async function moveAccountData(context, fromUserId, toUserId) {
  const { db } = context;
  await updateOwned(db, checkoutsOf(db), fromUserId, { userId: toUserId });
  await updateOwned(db, receiptsOf(db), fromUserId, { userId: toUserId });
  await moveGrants(context, fromUserId, toUserId);
}

/** Receipts stay, as nobody's, for the accounts with the stores. */
export async function eraseAccountData({ db }, userId) {
  const checkouts = await referencesOwnedBy(checkoutsOf(db), userId);
  await commitInBatches({ db }, checkouts, ({ writer }, reference) => writer.delete(reference));
  await updateOwned(db, receiptsOf(db), userId, { userId: null, orderId: null });
}
