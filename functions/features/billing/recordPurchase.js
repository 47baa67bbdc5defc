import { idSchema } from "../../domain/schema.js";
import { givesAccess, grantOf } from "../../domain/shop/entitlement.js";
import { isPlan } from "../../domain/shop/products.js";
import { isSandboxOpen } from "../../domain/shop/sandbox.js";
import { DAY } from "../../domain/time.js";
import { readOne } from "../../lib/documents.js";
import { entitlementRef, writeGrant } from "../../lib/entitlements.js";
import { deliverPayment, readDelivery, updateProceeds } from "../media/payments.js";
import { checkoutsOf, receiptRef } from "./references.js";

// When to ask the store again, in case its notification gets lost.
function recheckTimeOf({ productId, state, expiresAt, checkedAt }) {
  if (!isPlan(productId)) return null;
  if (givesAccess(state)) return Math.min(expiresAt, checkedAt + 7 * DAY);
  return state === "hold" || state === "pending" ? checkedAt + DAY : null;
}

function stateOf(context, { state, isVoided, isSandbox }) {
  if (isVoided || state === "refunded") return "refunded";
  return isSandbox && !isSandboxOpen(context) ? "expired" : state;
}

// Two replies of a store can arrive out of order, and Google tells of a voided purchase only once.
function latestOf(context, stored, purchase) {
  const latest = stored && stored.checkedAt > purchase.checkedAt ? stored : purchase;
  const isVoided = purchase.isVoided || Boolean(stored?.isVoided);
  return { ...latest, isVoided, state: stateOf(context, { ...latest, isVoided }) };
}

// The id comes from the store, but a phone chose it.
async function readCheckout({ db, transaction }, checkoutId) {
  if (!idSchema.safeParse(checkoutId).success) return null;
  return readOne(transaction, checkoutsOf(db).doc(checkoutId));
}

async function readPreviousReceipt({ db, transaction }, { store, previousId }) {
  if (!previousId) return null;
  return readOne(transaction, receiptRef(db, store, previousId));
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

/** What is nobody's can be claimed. So can a guest's subscription: a guest cannot sign in again. */
async function mayBeClaimed({ auth }, { productId }, { userId }) {
  if (userId === null) return true;
  if (!isPlan(productId)) return false;
  const { users } = await auth.getUsers([{ uid: userId }]);
  return !users.some(({ email }) => email);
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
  const isPaid = givesAccess(after.state);
  const { purchase, credit } = await readDelivery(scope, transactionId);
  if (!purchase && !credit) {
    if (isPaid) await deliverPayment(scope, { ...after, transactionId });
    return;
  }
  if (isPaid === givesAccess(before.state) && after.userId === before.userId) return;

  const refundedAt = isPaid ? null : scope.now();
  await updateProceeds(scope, transactionId, { userId: after.userId, refundedAt });
}

/**
 * Stores what a store said of a purchase, and with it what its owner gains or loses. Resolves to
 * the receipt. `claimantId` has shown the store's proof, and takes over what may be claimed.
 */
export function recordPurchase(context, purchase, claimantId) {
  const reference = receiptRef(context.db, purchase.store, purchase.purchaseId);

  return context.db.runTransaction(async (transaction) => {
    const scope = { ...context, transaction };
    const stored = (await transaction.get(reference)).data();
    const latest = latestOf(context, stored, purchase);
    const owner = await readOwner(scope, latest, stored);
    const isClaimed = claimantId && (await mayBeClaimed(context, latest, owner));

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
    return { ...receipt, id: reference.id };
  });
}
