import { notFound } from "../../domain/refusal.js";
import { givesAccess, grantOf } from "../../domain/shop/entitlement.js";
import { isPlan } from "../../domain/shop/products.js";
import { DAY } from "../../domain/time.js";
import { entitlementRef, writeGrant } from "../../lib/entitlements.js";
import { fulfilOrder, refundOrder } from "../media/fulfilOrder.js";
import { canSignInAgain, readOwner } from "./purchaseOwner.js";
import { receiptRef } from "./references.js";

// When to ask the store again, in case its notification gets lost.
function recheckTimeOf({ productId, state, expiresAt, checkedAt }) {
  if (!isPlan(productId)) return null;
  if (givesAccess(state)) return Math.min(expiresAt, checkedAt + 7 * DAY);
  return state === "hold" || state === "pending" ? checkedAt + DAY : null;
}

// Two replies of a store can arrive out of order, and Google tells of a voided purchase only once.
function latestOf(stored, purchase) {
  const latest = stored && stored.checkedAt > purchase.checkedAt ? stored : purchase;
  const isVoided = purchase.isVoided || Boolean(stored?.isVoided);
  return { ...latest, isVoided, state: isVoided ? "refunded" : latest.state };
}

async function applySubscription({ db, transaction, now }, grantId, before, after) {
  const userIds = [...new Set([before?.userId, after.userId])].filter(Boolean);
  const entitlements = await Promise.all(
    userIds.map((userId) => transaction.get(entitlementRef(db, userId))),
  );
  for (const entitlement of entitlements) {
    const grant = entitlement.id === after.userId ? grantOf(after, now()) : null;
    writeGrant(transaction, entitlement, { grantId, grant, now: now() });
  }
}

async function applyConsumable(scope, transactionId, before, after) {
  const { userId, orderId, productId } = after;
  const wasDelivered = givesAccess(before?.state);
  if (wasDelivered === givesAccess(after.state)) return;

  if (wasDelivered) {
    await refundOrder(scope, { transactionId });
  } else if (orderId) {
    await fulfilOrder(scope, { orderId, userId, productId, transactionId });
  } else {
    throw notFound("Questo pagamento non è legato a un ordine. Chiedi il rimborso allo store.");
  }
}

/**
 * Stores what a store said of a purchase, and with it what its owner gains or loses. Resolves to
 * the receipt. `claimantId` has shown the store's proof, and takes over from a guest or from nobody.
 */
export function recordPurchase(context, purchase, claimantId) {
  const reference = receiptRef(context.db, purchase.store, purchase.purchaseId);

  return context.db.runTransaction(async (transaction) => {
    const scope = { ...context, transaction };
    const stored = (await transaction.get(reference)).data();
    const latest = latestOf(stored, purchase);
    const owner = await readOwner(scope, latest, stored);
    const isClaimed = claimantId && !(await canSignInAgain(context, owner.userId));

    const receipt = {
      ...latest,
      userId: isClaimed ? claimantId : owner.userId,
      orderId: owner.orderId,
      recheckAt: recheckTimeOf(latest),
      createdAt: stored?.createdAt ?? context.now(),
    };
    const apply = isPlan(receipt.productId) ? applySubscription : applyConsumable;
    await apply(scope, reference.id, stored, receipt);
    transaction.set(reference, receipt);
    return receipt;
  });
}
