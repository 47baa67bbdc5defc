import { randomUUID } from "node:crypto";
import { purchaseKindOf } from "../../../functions/domain/shop/products.js";
import { syncPurchase } from "../../../functions/features/billing/syncPurchase.js";
import { STORE_NAME, storeClientOf, transactionOf } from "./storeClient.js";

/** Buys at the stand-in store without a phone, for tests and demo data. A `user` has `call`. */
export function aShopper(url) {
  const ask = storeClientOf(url);
  const shopperId = randomUUID();

  /** `fields` is `{ productId, checkoutId, isPending }`. The server is not told. */
  async function payAtStore(fields) {
    return transactionOf(await ask("/purchases", { shopperId, ...fields }));
  }

  async function pay(user, productId, orderId, { isPending } = {}) {
    const choice = { store: STORE_NAME, productId, orderId };
    const { checkoutId } = await user.call("billing.openCheckout", choice);
    return payAtStore({ productId, checkoutId, isPending });
  }

  async function buy(user, productId, orderId) {
    const transaction = await pay(user, productId, orderId);
    await user.call("billing.confirmPurchase", transaction);
    return transaction;
  }

  /** One of the store's EVENTS happens, and its notification is lost. */
  async function changeUnnoticed({ transactionId }, event) {
    await ask(`/purchases/${transactionId}/events`, { event });
  }

  async function change(context, transaction, event) {
    const { productId, transactionId } = transaction;
    await changeUnnoticed(transaction, event);
    await syncPurchase(context, STORE_NAME, { kind: purchaseKindOf(productId), transactionId });
  }

  const refund = (context, transaction) => change(context, transaction, "refund");

  return { payAtStore, pay, buy, changeUnnoticed, change, refund };
}
