import { isDeepStrictEqual } from "node:util";
import { notFound } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { mediaIdsSchema } from "../../domain/shop/media.js";
import { isPaidFor } from "../../domain/shop/sandbox.js";
import { readAll } from "../../lib/documents.js";
import { requireExistingUser } from "../../lib/guards.js";
import { creditRef, purchaseRef } from "./references.js";
import { requireGoods } from "./sale.js";

const inputSchema = z.object({ creditId: idSchema, matchId: idSchema, mediaIds: mediaIdsSchema });

/** Turns a credit into a Purchase with the same id, on any match. Sent again, it changes nothing. */
export async function spendCredit(context, request) {
  const { db, now } = context;
  const userId = await requireExistingUser(context, request);
  const { creditId, matchId, mediaIds } = parseInput(inputSchema, request.data);

  await db.runTransaction(async (transaction) => {
    const references = [creditRef(db, creditId), purchaseRef(db, creditId)];
    const [credit, spent] = await readAll(transaction, references);
    if (spent?.userId === userId && isDeepStrictEqual(spent.mediaIds, mediaIds)) return;
    if (credit?.userId !== userId || !isPaidFor(context, credit)) {
      throw notFound("Questo credito è già stato usato, o non è più valido.");
    }

    const { id, reason, removed, ...paid } = credit;
    const choice = { matchId, mediaIds, productId: credit.productId };
    const goods = await requireGoods({ ...context, transaction }, userId, choice);
    transaction.create(purchaseRef(db, id), { ...paid, ...goods, orderId: null, createdAt: now() });
    transaction.delete(creditRef(db, id));
  });
}
