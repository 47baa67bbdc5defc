import { randomUUID } from "node:crypto";
import { Timestamp } from "firebase-admin/firestore";
import { parseInput } from "../../domain/schema.js";
import { ORDER_LIFETIME, orderSchema } from "../../domain/shop/media.js";
import { countTowardsDailyLimit } from "../../lib/dailyLimits.js";
import { requireExistingUser } from "../../lib/guards.js";
import { orderRef } from "./references.js";
import { requireGoods } from "./sale.js";

const DAILY_LIMIT = {
  name: "orders",
  max: 50,
  message: "Oggi hai già fatto 50 ordini, che è il massimo. Riprova domani.",
};

/** Store products are reusable packs, so the buyer's choice is recorded before they pay. */
export async function placeOrder(context, request) {
  const { db, now } = context;
  const userId = await requireExistingUser(context, request);
  const choice = parseInput(orderSchema, request.data);
  const { match } = await requireGoods(context, userId, choice);
  await countTowardsDailyLimit(context, userId, DAILY_LIMIT);

  const orderId = randomUUID();
  const expiresAt = Timestamp.fromMillis(now() + ORDER_LIFETIME);
  await orderRef(db, orderId).create({ ...choice, userId, match, createdAt: now(), expiresAt });
  return { orderId };
}
