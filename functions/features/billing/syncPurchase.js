import { notAllowed, notFound, Refusal } from "../../domain/refusal.js";
import { givesAccess } from "../../domain/shop/entitlement.js";
import { PRODUCT_IDS, purchaseKindOf } from "../../domain/shop/products.js";
import { recordPurchase } from "./recordPurchase.js";
import { requireStore, storeReply } from "./stores.js";

async function requirePurchase(store, kind, transactionId) {
  const purchase = await storeReply(store.readPurchase({ kind, transactionId }));
  if (!PRODUCT_IDS.includes(purchase?.productId) || purchaseKindOf(purchase.productId) !== kind) {
    throw notFound("Lo store non conosce questo acquisto.");
  }
  return purchase;
}

async function requireProof(store, purchase, proof) {
  if (!proof || !(await storeReply(store.isProofOf(purchase, proof)))) {
    throw notAllowed("Lo store non conferma che questo acquisto sia tuo.");
  }
}

/**
 * Asks a store about a purchase and records the answer. Whether it comes from a phone or from the
 * store, a `hint` only says what to ask about. A `claim` to the purchase is `{ userId, proof }`.
 */
export async function syncPurchase(context, storeName, hint, claim) {
  const { kind, transactionId, isVoided = false } = hint;
  const store = requireStore(context, storeName);
  const checkedAt = context.now();
  const { needsAcknowledging, ...purchase } = await requirePurchase(store, kind, transactionId);
  if (claim) await requireProof(store, purchase, claim.proof);

  const answer = { ...purchase, store: storeName, isVoided, checkedAt };
  const receipt = await recordPurchase(context, answer, claim?.userId);
  return { ...receipt, needsAcknowledging };
}

// Google refunds after three days, and a buyer who paid at a shop may not open the app by then.
async function acknowledgeIfDelivered(context, receipt) {
  if (receipt.needsAcknowledging && receipt.userId && givesAccess(receipt.state)) {
    await storeReply(requireStore(context, receipt.store).acknowledge(receipt));
  }
}

/** For a hint that nobody waits on. Resolves to false when it is worth trying again. */
export async function syncFromHint(context, storeName, hint) {
  try {
    const receipt = await syncPurchase(context, storeName, hint);
    await acknowledgeIfDelivered(context, receipt);
    return true;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return error.code !== "unavailable";
  }
}
