import { purchaseKindOf } from "../../../functions/domain/shop/products.js";
import { STORE_NAME, storeClientOf } from "./storeClient.js";

function hintOf({ productId, transactionId }) {
  return { kind: purchaseKindOf(productId), transactionId };
}

/** The server's adapter for the stand-in store, as docs/subsystems.md describes one. */
export function createFakeStores(url) {
  const ask = storeClientOf(url);
  const find = (transactionId) => ask(`/purchases/${encodeURIComponent(transactionId)}`);

  async function readPurchase({ transactionId }) {
    const purchase = await find(transactionId);
    if (!purchase) return null;
    const { productId, checkoutId, state, expiresAt, willRenew } = purchase;
    const ids = { purchaseId: transactionId, previousId: null, productId, checkoutId };
    return { ...ids, state, expiresAt, willRenew, isSandbox: true };
  }

  async function isProofOf({ purchaseId }, proof) {
    return (await find(purchaseId)).proof === proof;
  }

  async function readNotification({ body }) {
    return hintOf(body);
  }

  async function listRefunds() {
    return (await ask("/refunds")).map(hintOf);
  }

  return { [STORE_NAME]: { readPurchase, isProofOf, readNotification, listRefunds } };
}
