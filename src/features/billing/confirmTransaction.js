import { callServer } from "../../lib/callServer.js";

/**
 * Has the server check a store transaction, and resolves to "granted", "pending", "expired" or
 * "refunded". Only then is it finished: until that, the store hands it back at each launch.
 */
export async function confirmTransaction({ firebase, billing }, transaction, { isRestore } = {}) {
  const { store, transactionId, productId, proof } = transaction;
  const action = isRestore ? "billing.restorePurchase" : "billing.confirmPurchase";
  const { outcome } = await callServer(firebase, action, {
    store,
    transactionId,
    productId,
    proof,
  });

  // The reader has what they paid for even if this fails, and the next launch finishes it.
  if (outcome !== "pending") await billing.finish(transaction).catch(() => {});
  return outcome;
}
