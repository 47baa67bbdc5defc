import { notFound } from "../../domain/refusal.js";
import { idSchema } from "../../domain/schema.js";
import { givesAccess, grantOf } from "../../domain/shop/entitlement.js";
import { isPlan } from "../../domain/shop/products.js";
import { DAY } from "../../domain/time.js";
import { dataOf } from "../../lib/documents.js";
import { entitlementRef, writeGrant } from "../../lib/entitlements.js";
import { fulfilOrder, refundOrder } from "../media/fulfilOrder.js";
import { checkoutsOf, receiptRef } from "./references.js";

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

// The id comes from the store, but a phone chose it.
async function readCheckout({ db, transaction }, checkoutId) {
  if (!idSchema.safeParse(checkoutId).success) return null;
  return dataOf(await transaction.get(checkoutsOf(db).doc(checkoutId)));
}

async function readPreviousReceipt({ db, transaction }, { store, previousId }) {
  if (!previousId) return null;
  return dataOf(await transaction.get(receiptRef(db, store, previousId)));
}

/**
 * Whose a purchase is, as `{ userId, orderId }`. It belongs to whoever opened its checkout, until
 * its receipt says otherwise. Apple keeps one id for a subscription that is bought again, perhaps
 * from another account, so a new checkout outranks the receipt.
 */
async function readOwner(scope, purchase, receipt) {
  const earlier = receipt ?? (await readPreviousReceipt(scope, purchase));
  const isNewCheckout = purchase.checkoutId !== earlier?.checkoutId;
  const checkout = isNewCheckout ? await readCheckout(scope, purchase.checkoutId) : null;
  const { userId = null, orderId = null } = checkout ?? earlier ?? {};
  return { userId, orderId };
}

/** A guest cannot sign in on another phone, and a deleted account cannot sign in at all. */
async function canSignInAgain({ auth }, userId) {
  if (userId === null) return false;
  const { users } = await auth.getUsers([{ uid: userId }]);
  return users.some(({ email }) => email);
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
