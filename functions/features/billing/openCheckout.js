import { randomUUID } from "node:crypto";
import { notPossibleNow } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { storeGrantOf } from "../../domain/shop/entitlement.js";
import { isPlan, PRODUCT_IDS } from "../../domain/shop/products.js";
import { entitlementRef } from "../../lib/entitlements.js";
import { requireExistingUser } from "../../lib/guards.js";
import { checkoutsOf } from "./references.js";
import { requireStore } from "./stores.js";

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
 * the payment finds its buyer and its order whoever reports it, and however late.
 */
export async function openCheckout(context, request) {
  const userId = await requireExistingUser(context, request);
  const { store, productId, orderId } = parseInput(inputSchema, request.data);
  requireStore(context, store);
  if (isPlan(productId)) await requireNoSubscription(context, userId);

  const checkoutId = randomUUID();
  const checkout = { userId, productId, orderId, createdAt: context.now() };
  await checkoutsOf(context.db).doc(checkoutId).create(checkout);
  return { checkoutId };
}
