import { idSchema, optionalText, parseInput, z } from "../../domain/schema.js";
import { givesAccess } from "../../domain/shop/entitlement.js";
import { isPlan, purchaseKindOf } from "../../domain/shop/products.js";
import { isSandboxOpen } from "../../domain/shop/sandbox.js";
import { requireExistingUser } from "../../lib/guards.js";
import { readDelivery } from "../media/payments.js";
import { productIdSchema } from "./openCheckout.js";
import { syncPurchase } from "./syncPurchase.js";

const transactionSchema = z.object({
  store: idSchema,
  transactionId: z.string().regex(/^\w[\w.-]{0,1999}$/, "Codice dell'acquisto non valido."),
  productId: productIdSchema,
  proof: optionalText("Prova d'acquisto", 20_000),
});

async function outcomeFor(context, userId, receipt) {
  if (receipt.isSandbox && !isSandboxOpen(context)) return "sandboxClosed";
  if (receipt.state === "pending") return "pending";
  if (!givesAccess(receipt.state)) return "ended";
  if (receipt.userId !== userId) return "notYours";
  if (isPlan(receipt.productId)) return "granted";

  const { credit } = await readDelivery(context, receipt.id);
  return credit ? "credited" : "granted";
}

export async function confirmPurchase(context, request) {
  const userId = await requireExistingUser(context, request);
  const { store, transactionId, productId, proof } = parseInput(transactionSchema, request.data);

  // No store restores photos or a video, so a payment with no checkout is claimed here or never.
  const claim = proof && !isPlan(productId) ? { userId, proof } : null;
  const hint = { kind: purchaseKindOf(productId), transactionId };
  const receipt = await syncPurchase(context, store, hint, claim);
  return { outcome: await outcomeFor(context, userId, receipt) };
}

export async function restoreSubscription(context, request) {
  const userId = await requireExistingUser(context, request);
  const { store, transactionId, proof } = parseInput(transactionSchema, request.data);

  const hint = { kind: "subscription", transactionId };
  const receipt = await syncPurchase(context, store, hint, { userId, proof });
  return { outcome: await outcomeFor(context, userId, receipt) };
}
