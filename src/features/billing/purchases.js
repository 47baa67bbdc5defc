import { Refusal, notPossibleNow } from "../../../functions/domain/refusal.js";
import { isPlan } from "../../../functions/domain/shop/products.js";
import { billingError } from "../../lib/billingError.js";
import { callServer } from "../../lib/callServer.js";
import { isFinalAnswer } from "../../lib/errors.js";
import { reconnect } from "../../lib/firestore.js";
import { ensureUserId } from "../account/ensureUser.js";
import { forgetPending, rememberPending } from "./pendingPayments.js";

const UNCONFIRMED =
  "Il pagamento è riuscito, ma manca ancora la nostra conferma. Riproviamo da soli: non pagare di nuovo.";
const ENDED = "Per lo store questo acquisto è scaduto o è stato rimborsato. Riprova.";
const SANDBOX_CLOSED =
  "Questo è un acquisto di prova, e al momento le prove sono chiuse. Non hai pagato nulla.";
const NOT_YOURS = "Questo abbonamento è di un altro account Tribunetta. Accedi con quell'account.";
const NOTHING_TO_RESTORE = "Nessun abbonamento attivo su questo account dello store.";

const storesAtCheckout = new WeakSet();
const lastCheckOfStore = new WeakMap();

function mayPassLater(error) {
  return !isFinalAnswer(error) || error.code === "unavailable";
}

// The store hands a transaction back until it is finished, so that waits for the server's word.
async function report({ firebase, billing, storage }, action, transaction) {
  const { store, transactionId, productId, proof } = transaction;
  const { outcome } = await callServer(firebase, action, {
    store,
    transactionId,
    productId,
    proof,
  });

  if (outcome === "pending") return outcome;

  await forgetPending(storage, transaction.checkoutId);
  // The reader has what they paid for even if this fails, and the next launch finishes it.
  await billing.finish(transaction).catch(() => {});
  // What was bought arrives through listeners, and one that has gone silent would answer a read too.
  if (outcome === "granted") await reconnect(firebase.db);
  return outcome;
}

async function payAndConfirm(services, productId, checkout) {
  const { status, transaction } = await services.billing.purchase(productId, checkout);
  if (status !== "purchased") return status;
  try {
    return await report(services, "billing.confirmPurchase", transaction);
  } catch (error) {
    throw mayPassLater(error) ? new Refusal("unconfirmed", UNCONFIRMED) : error;
  }
}

/**
 * Resolves to "granted", "credited", "pending" or "cancelled". Photos and video also take their
 * order's `orderId`, `matchId` and `mediaIds`.
 */
export async function buyProduct(services, { productId, orderId = null, ...items }) {
  const { firebase, billing, storage } = services;
  await ensureUserId(firebase);
  const choice = { store: billing.store, productId, orderId };
  const checkout = await callServer(firebase, "billing.openCheckout", choice);

  storesAtCheckout.add(billing);
  const outcome = await payAndConfirm(services, productId, checkout).finally(() =>
    storesAtCheckout.delete(billing),
  );
  if (outcome === "pending") await rememberPending(storage, { ...checkout, productId, ...items });
  if (outcome === "sandboxClosed") throw notPossibleNow(SANDBOX_CLOSED);
  if (outcome === "notYours") throw billingError("alreadyOwned");
  if (outcome === "ended") throw notPossibleNow(ENDED);
  return outcome;
}

async function reportUnfinished(services, { isSignedOut = false } = {}) {
  const result = { isAnyGranted: false, isAnyCredited: false, isAnyWaiting: false };
  // Leaving the store's sheet brings the app to the front, and that payment reports itself.
  if (storesAtCheckout.has(services.billing)) return result;

  const unfinished = await services.billing.getTransactions();
  for (const transaction of unfinished.filter(({ isPending }) => !isPending)) {
    // A subscription was bought by some other account, and comes to this phone by a restore.
    if (isSignedOut && isPlan(transaction.productId)) continue;
    try {
      await ensureUserId(services.firebase);
      const outcome = await report(services, "billing.confirmPurchase", transaction);
      result.isAnyGranted ||= outcome === "granted";
      result.isAnyCredited ||= outcome === "credited";
    } catch (error) {
      result.isAnyWaiting ||= mayPassLater(error);
    }
  }
  return result;
}

/**
 * Reports each payment that is still unfinished. One that fails does not hold up the others. Checks
 * take turns, since two at once would both report the same payment.
 */
export function confirmUnfinished(services, options) {
  const previous = Promise.allSettled([lastCheckOfStore.get(services.billing)]);
  const check = previous.then(() => reportUnfinished(services, options));
  lastCheckOfStore.set(services.billing, check);
  return check;
}

/** Brings the store account's subscription to this account, or throws the reason why not. */
export async function restorePurchases(services) {
  const subscriptions = await services.billing.restore();
  if (subscriptions.length > 0) await ensureUserId(services.firebase);

  const outcomes = [];
  for (const transaction of subscriptions) {
    outcomes.push(await report(services, "billing.restoreSubscription", transaction));
  }
  const { isAnyGranted } = await confirmUnfinished(services);
  if (!isAnyGranted && !outcomes.includes("granted")) {
    throw notPossibleNow(outcomes.includes("notYours") ? NOT_YOURS : NOTHING_TO_RESTORE);
  }
}
