import { randomUUID } from "node:crypto";
import { planOf } from "../../../functions/domain/shop/products.js";
import { DAY, inItaly } from "../../../functions/domain/time.js";

export const PRICES = {
  monthly: 4.99,
  half_year: 24.99,
  yearly: 39.99,
  photos_1: 2.99,
  photos_3: 6.99,
  photos_10: 17.99,
  match_video: 14.99,
};

function endOfPeriod(productId, start) {
  const plan = planOf(productId);
  return plan && inItaly(start).plus({ months: plan.months }).toMillis();
}

/** What can happen to a purchase at a store, each as the fields that it changes. */
export const EVENTS = {
  approve: ({ productId }) => ({ state: "active", expiresAt: endOfPeriod(productId, Date.now()) }),
  renew: ({ productId, expiresAt }) => ({
    state: "active",
    willRenew: true,
    expiresAt: endOfPeriod(productId, Math.max(expiresAt, Date.now())),
  }),
  stopRenewal: () => ({ willRenew: false }),
  grace: () => ({ state: "grace", expiresAt: Date.now() + 16 * DAY }),
  hold: () => ({ state: "hold", expiresAt: Date.now() }),
  expire: () => ({ state: "expired", willRenew: false, expiresAt: Date.now() }),
  refund: () => ({ state: "refunded", willRenew: false }),
};

export function newPurchase({ shopperId, productId, checkoutId = null, isPending }) {
  const pending = {
    transactionId: randomUUID(),
    proof: randomUUID(),
    shopperId,
    productId,
    checkoutId,
    state: "pending",
    expiresAt: null,
    willRenew: planOf(productId) !== null,
    isFinished: false,
  };
  return isPending ? pending : { ...pending, ...EVENTS.approve(pending) };
}
