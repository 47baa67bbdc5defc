import { invalidInput, notFound, notPossibleNow } from "../../domain/refusal.js";
import { consumableOf } from "../../domain/shop/media.js";
import { readAll } from "../../lib/documents.js";
import { readEntity } from "../../lib/entities.js";
import { ownsAnyOf } from "./ownership.js";
import { itemRef, orderRef } from "./references.js";

// A choice is checked when it is made, when its checkout opens and when its payment arrives. An
// obstacle refuses the first two, and turns the payment into a credit.
const REFUSALS = {
  noOrder: () => notFound("Non troviamo questo ordine, o è scaduto. Ripeti la scelta."),
  offSale: () => notFound("Uno dei contenuti scelti non è più in vendita."),
  alreadyOwned: () =>
    notPossibleNow("Hai già acquistato uno di questi contenuti: è in «I miei acquisti»."),
};

async function checkItems(scope, userId, { matchId, mediaIds }) {
  const { db, transaction } = scope;
  if (await ownsAnyOf(scope, userId, mediaIds)) return { obstacle: "alreadyOwned" };

  const references = mediaIds.map((mediaId) => itemRef(db, mediaId));
  const items = await readAll(transaction ?? db, references);
  return items.every((item) => item?.matchId === matchId) ? { items } : { obstacle: "offSale" };
}

/** Gives the `goods` that an order would deliver now, or the `obstacle` to it. */
export async function checkOrder(scope, { orderId, userId, productId }) {
  const { db, transaction, now } = scope;
  const [order] = await readAll(transaction ?? db, orderId ? [orderRef(db, orderId)] : []);
  const isTheirs = order?.userId === userId && order.productId === productId;
  if (!isTheirs || order.expiresAt.toMillis() <= now()) return { obstacle: "noOrder" };

  const { matchId, match, mediaIds } = order;
  const { obstacle, items } = await checkItems(scope, userId, order);
  return obstacle ? { obstacle } : { goods: { matchId, match, mediaIds, items } };
}

export async function requireOpenOrder(context, checkout) {
  const { obstacle } = await checkOrder(context, checkout);
  if (obstacle) throw REFUSALS[obstacle]();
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

function wrongContentFor({ kind, count }) {
  const content = kind === "video" ? "il video della partita" : `${count} foto`;
  return invalidInput(`Questo acquisto vale per ${content}.`);
}

/** The goods of a reader's choice, as `{ matchId, match, mediaIds, items }`. */
export async function requireGoods(scope, userId, { matchId, productId, mediaIds }) {
  const product = consumableOf(productId);
  if (mediaIds.length !== product.count) throw wrongContentFor(product);
  const match = await readMatchHeading(scope.db, matchId);

  const { obstacle, items } = await checkItems(scope, userId, { matchId, mediaIds });
  if (obstacle) throw REFUSALS[obstacle]();
  if (items.some((item) => item.kind !== product.kind)) throw wrongContentFor(product);
  return { matchId, match, mediaIds, items };
}
