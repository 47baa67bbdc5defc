import { randomUUID } from "node:crypto";
import { invalidInput, notFound, notPossibleNow } from "../../domain/refusal.js";
import { parseInput } from "../../domain/schema.js";
import { consumableOf, orderSchema } from "../../domain/shop/media.js";
import { readAll } from "../../lib/documents.js";
import { readEntity } from "../../lib/entities.js";
import { requireExistingUser } from "../../lib/guards.js";
import { isPayingForAnyOf, ownsAnyOf } from "./ownership.js";
import { itemRef, orderRef, originalRef } from "./references.js";

async function requireNotBought(db, userId, { mediaIds, unsettledProductIds }) {
  if (await ownsAnyOf(db, userId, mediaIds)) {
    throw notPossibleNow("Hai già acquistato uno di questi contenuti: è in «I miei acquisti».");
  }
  if (await isPayingForAnyOf(db, userId, mediaIds, unsettledProductIds)) {
    throw notPossibleNow("Per uno di questi contenuti c'è già un pagamento in attesa di conferma.");
  }
}

// A Purchase carries its match's heading, so My Media needs no other read.
async function readMatchHeading(db, matchId) {
  const match = await readEntity({ db }, "match", matchId);
  return {
    day: match.day,
    competition: { name: match.competition.name },
    homeTeam: { name: match.homeTeam.name },
    awayTeam: { name: match.awayTeam.name },
  };
}

function requireItemsFit(items, { matchId, productId }) {
  if (items.some((item) => item?.matchId !== matchId)) {
    throw notFound("Uno dei contenuti scelti non è più in vendita.");
  }
  const { kind, count } = consumableOf(productId);
  if (items.length !== count || items.some((item) => item.kind !== kind)) {
    const content = kind === "video" ? "il video della partita" : `${count} foto`;
    throw invalidInput(`Questo acquisto vale per ${content}.`);
  }
}

/** Store products are reusable packs, so the buyer's choice is recorded before they pay. */
export async function placeOrder({ db, now }, request) {
  const userId = await requireExistingUser({ db }, request);
  const choice = parseInput(orderSchema, request.data);
  const { matchId, productId, mediaIds } = choice;
  const match = await readMatchHeading(db, matchId);
  await requireNotBought(db, userId, choice);

  const orderId = randomUUID();
  await db.runTransaction(async (transaction) => {
    const references = mediaIds.map((mediaId) => itemRef(db, mediaId));
    const items = await readAll(transaction, references);
    requireItemsFit(items, choice);

    const order = { userId, matchId, match, productId, mediaIds, items, createdAt: now() };
    transaction.create(orderRef(db, orderId), order);
    for (const id of mediaIds) transaction.update(originalRef(db, id), { isOrdered: true });
  });
  return { orderId };
}
