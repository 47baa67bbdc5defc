// "Canceled" only stops the renewal: what was paid for lasts until its date.
const SUBSCRIPTION_STATES = {
  SUBSCRIPTION_STATE_PENDING: "pending",
  SUBSCRIPTION_STATE_ACTIVE: "active",
  SUBSCRIPTION_STATE_CANCELED: "active",
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: "grace",
  SUBSCRIPTION_STATE_ON_HOLD: "hold",
  SUBSCRIPTION_STATE_PAUSED: "hold",
  SUBSCRIPTION_STATE_EXPIRED: "expired",
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: "expired",
};

const CONSUMABLE_STATES = { PENDING: "pending", PURCHASED: "active", CANCELLED: "refunded" };

const NOT_ACKNOWLEDGED = "ACKNOWLEDGEMENT_STATE_PENDING";

function stateOf(states, googleState) {
  if (!states[googleState]) throw new Error(`Google Play gave an unknown state: ${googleState}.`);
  return states[googleState];
}

/** From a SubscriptionPurchaseV2. One bought again in the Play Store names the one before it. */
export function parseSubscription(purchaseId, reply) {
  const { productId, expiryTime, autoRenewingPlan } = reply.lineItems?.[0] ?? {};
  const expiredId = reply.outOfAppPurchaseContext?.expiredPurchaseToken;
  return {
    purchaseId,
    previousId: reply.linkedPurchaseToken ?? expiredId ?? null,
    productId,
    checkoutId: reply.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    state: stateOf(SUBSCRIPTION_STATES, reply.subscriptionState),
    expiresAt: expiryTime ? Date.parse(expiryTime) : null,
    willRenew: Boolean(autoRenewingPlan?.autoRenewEnabled),
    isSandbox: Boolean(reply.testPurchase),
    needsAcknowledging: reply.acknowledgementState === NOT_ACKNOWLEDGED,
  };
}

/** From a ProductPurchaseV2. */
export function parseConsumable(purchaseId, reply) {
  return {
    purchaseId,
    previousId: null,
    productId: reply.productLineItem?.[0]?.productId,
    checkoutId: reply.obfuscatedExternalAccountId ?? null,
    state: stateOf(CONSUMABLE_STATES, reply.purchaseStateContext?.purchaseState),
    expiresAt: null,
    willRenew: false,
    isSandbox: Boolean(reply.testPurchaseContext),
    needsAcknowledging: reply.acknowledgementState === NOT_ACKNOWLEDGED,
  };
}
