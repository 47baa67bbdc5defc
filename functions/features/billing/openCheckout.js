import { randomUUID } from "node:crypto";
import { Timestamp } from "firebase-admin/firestore";
import { notPossibleNow } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { storeGrantOf } from "../../domain/shop/entitlement.js";
import { isPlan, PRODUCT_IDS } from "../../domain/shop/products.js";
import { DAY } from "../../domain/time.js";
import { countTowardsDailyLimit } from "../../lib/dailyLimits.js";
import { entitlementRef } from "../../lib/entitlements.js";
import { requireExistingUser } from "../../lib/guards.js";
import { requireOpenOrder } from "../media/sale.js";
import { checkoutsOf } from "./references.js";
import { requireStore } from "./stores.js";

const CHECKOUT_LIFETIME = 30 * DAY;
const DAILY_LIMIT = {
  name: "checkouts",
  max: 50,
  message: "Oggi hai già avviato 50 pagamenti, che è il massimo. Riprova domani.",
};

export const productIdSchema = z.enum(PRODUCT_IDS, "Questo prodotto non è in vendita.");

const inputSchema = z
  .object({
    store: idSchema,
    productId: productIdSchema,
    orderId: idSchema.nullable().default(null),
  })
  .refine(
    ({ productId, orderId }) => isPlan(productId) === (orderId === null),
    "Foto e video si acquistano con un ordine, gli abbonamenti senza.",
  );

async function requireNoSubscription({ db, now }, userId) {
  const entitlement = await entitlementRef(db, userId).get();
  const grant = storeGrantOf(entitlement.data());
  if (grant && grant.expiresAt > now()) throw notPossibleNow("Hai già un abbonamento attivo.");
}

/**
 * Notes who is about to pay, and for what. The store keeps the checkout's id with the payment, so
 * the payment finds its buyer and its order whoever reports it. A TTL policy removes the note.
 */
export async function openCheckout(context, request) {
  const userId = await requireExistingUser(context, request);
  const { store, productId, orderId } = parseInput(inputSchema, request.data);
  requireStore(context, store);
  if (isPlan(productId)) await requireNoSubscription(context, userId);
  else await requireOpenOrder(context, { orderId, userId, productId });
  await countTowardsDailyLimit(context, userId, DAILY_LIMIT);

  const checkoutId = randomUUID();
  const expiresAt = Timestamp.fromMillis(context.now() + CHECKOUT_LIFETIME);
  const checkout = { userId, productId, orderId, createdAt: context.now(), expiresAt };
  await checkoutsOf(context.db).doc(checkoutId).create(checkout);
  return { checkoutId };
}
