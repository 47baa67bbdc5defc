import { entitlementFrom } from "../../domain/shop/entitlement.js";
import { readAll } from "../../lib/documents.js";
import { entitlementRef } from "../../lib/entitlements.js";
import { deleteEach, updateEach } from "../../lib/queryWrites.js";
import { checkoutsOf, receiptsOf } from "./references.js";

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
  for (const collection of [checkoutsOf(db), receiptsOf(db)]) {
    await updateEach(db, collection.where("userId", "==", fromUserId), { userId: toUserId });
  }
  await moveGrants(context, fromUserId, toUserId);
}

/** Receipts stay, as nobody's, for the accounts with the stores. */
export async function eraseAccountData({ db }, userId) {
  await deleteEach(db, checkoutsOf(db).where("userId", "==", userId));
  const receipts = receiptsOf(db).where("userId", "==", userId);
  await updateEach(db, receipts, { userId: null, orderId: null });
}
