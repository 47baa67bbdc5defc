import { notAllowed, notFound } from "../../domain/refusal.js";
import { orderRef, purchaseRef } from "./references.js";

/**
 * Turns a paid order into a Purchase, inside billing's transaction. The money is already taken, so
 * it does not matter whether the items are still on sale.
 */
export async function fulfilOrder({ db, transaction, now }, payment) {
  const { orderId, userId, productId, transactionId } = payment;
  const order = (await transaction.get(orderRef(db, orderId))).data();
  if (order?.userId !== userId) throw notFound("Non troviamo l'ordine di questo pagamento.");
  if (order.productId !== productId) throw notAllowed("Il pagamento non corrisponde all'ordine.");

  const purchase = { ...order, orderId, transactionId, createdAt: now(), refundedAt: null };
  transaction.set(purchaseRef(db, transactionId), purchase);
}

export async function refundOrder({ db, transaction, now }, { transactionId }) {
  const purchase = await transaction.get(purchaseRef(db, transactionId));
  if (purchase.get("refundedAt") === null) transaction.update(purchase.ref, { refundedAt: now() });
}
