import { readAll } from "../../lib/documents.js";
import { creditRef, purchaseRef } from "./references.js";
import { checkOrder } from "./sale.js";

// What a payment for photos or a video does, inside billing's transaction. Its Purchase or credit
// is stored under its `transactionId`, and whatever later comes of that names the same id.

async function readProceeds({ db, transaction }, transactionId) {
  const read = (collection) =>
    transaction.get(db.collection(collection).where("transactionId", "==", transactionId));
  const [purchases, credits] = await Promise.all([read("purchases"), read("credits")]);
  return [...purchases.docs, ...credits.docs];
}

/** The money is already taken, so an order that cannot be delivered gives a credit. */
export async function deliverPayment(scope, payment) {
  const { db, transaction, now } = scope;
  const { orderId, userId, productId, transactionId, isSandbox } = payment;
  const paid = { userId, productId, transactionId, isSandbox, createdAt: now(), refundedAt: null };

  const { goods, obstacle } = await checkOrder(scope, payment);
  if (goods) transaction.create(purchaseRef(db, transactionId), { ...paid, ...goods, orderId });
  else transaction.create(creditRef(db, transactionId), { ...paid, reason: obstacle });
}

/** Sets `refundedAt` or `userId` on all that came of a payment. */
export async function updateProceeds(scope, transactionId, fields) {
  for (const { ref } of await readProceeds(scope, transactionId)) {
    scope.transaction.update(ref, fields);
  }
}

/** What a payment was delivered as, `{ purchase, credit }`. Both are null until it is. */
export async function readDelivery({ db, transaction }, transactionId) {
  const references = [purchaseRef(db, transactionId), creditRef(db, transactionId)];
  const [purchase, credit] = await readAll(transaction ?? db, references);
  return { purchase, credit };
}
