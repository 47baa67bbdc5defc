import { randomUUID } from "node:crypto";
import { isPaidFor } from "../../domain/shop/sandbox.js";
import { derivedId } from "../../lib/derivedId.js";
import { readPhonesOf } from "../alerts/phones.js";
import { creditRef, purchaseRef } from "./references.js";

/** Takes items out of a Purchase, and gives its buyer a credit for each. */
export function replaceWithCredits({ db, writer, now }, purchase, mediaIds) {
  const { userId, transactionId, isSandbox, refundedAt, matchId, match } = purchase;
  const paid = { userId, transactionId, isSandbox, refundedAt, createdAt: now() };
  const isRemoved = (item) => mediaIds.includes(item.id);

  for (const { id: mediaId, productId } of purchase.items.filter(isRemoved)) {
    const credit = { ...paid, productId, reason: "takedown", removed: { mediaId, matchId, match } };
    writer.create(creditRef(db, derivedId(purchase.id, mediaId)), credit);
  }
  const items = purchase.items.filter((item) => !isRemoved(item));
  writer.update(purchaseRef(db, purchase.id), { items, mediaIds: items.map((item) => item.id) });
}

/** One alert, sent once. A buyer who misses it learns the same from the credit. */
export async function tellBuyers(context, purchases) {
  const held = purchases.filter((purchase) => purchase.userId && isPaidFor(context, purchase));
  const phones = await readPhonesOf(context.db, [...new Set(held.map(({ userId }) => userId))]);
  if (phones.length === 0) return;

  const [{ matchId, match }] = held;
  const id = randomUUID();
  const teams = `${match.homeTeam.name} – ${match.awayTeam.name}`;
  const title = "Un tuo acquisto è stato rimosso";
  const body = `Per un contenuto di ${teams} è stato ritirato il consenso. Puoi sceglierne un altro senza pagare.`;
  await context.pushSender.send({ id, tag: id, kind: "takedown", matchId, title, body }, phones);
}
