import { idSchema, optionalText, parseInput, z } from "../../domain/schema.js";
import { givesAccess } from "../../domain/shop/entitlement.js";
import { purchaseKindOf } from "../../domain/shop/products.js";
import { requireExistingUser, requireUser } from "../../lib/guards.js";
import { productIdSchema } from "./openCheckout.js";
import { syncPurchase } from "./syncPurchase.js";

const transactionSchema = z.object({
  store: idSchema,
  transactionId: z.string().regex(/^\w[\w.-]{0,1999}$/, "Codice dell'acquisto non valido."),
  productId: productIdSchema,
  proof: optionalText("Prova d'acquisto", 20_000),
});

function outcomeFor(userId, receipt) {
  if (receipt.state === "pending") return "pending";
  if (receipt.userId !== userId) return "notYours";
  return givesAccess(receipt.state) ? "granted" : "ended";
}

export async function confirmPurchase(context, request) {
  const userId = requireUser(request);
  const { store, transactionId, productId } = parseInput(transactionSchema, request.data);

  const hint = { kind: purchaseKindOf(productId), transactionId };
  const receipt = await syncPurchase(context, store, hint);
  return { outcome: outcomeFor(userId, receipt) };
}

export async function restoreSubscription(context, request) {
  const userId = await requireExistingUser(context, request);
  const { store, transactionId, proof } = parseInput(transactionSchema, request.data);

  const hint = { kind: "subscription", transactionId };
  const receipt = await syncPurchase(context, store, hint, { userId, proof });
  return { outcome: outcomeFor(userId, receipt) };
}
