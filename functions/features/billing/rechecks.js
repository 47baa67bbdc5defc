import pMap from "p-map";
import { isEntitled } from "../../domain/shop/entitlement.js";
import { isSandboxOpen } from "../../domain/shop/sandbox.js";
import { DAY, HOUR } from "../../domain/time.js";
import { readQuery } from "../../lib/documents.js";
import { entitlementRef } from "../../lib/entitlements.js";
import { requireUser } from "../../lib/guards.js";
import { recordPurchase } from "./recordPurchase.js";
import { receiptsOf } from "./references.js";
import { syncFromHint } from "./syncPurchase.js";

// A store's notification can be late or lost. These ask without waiting for one.

const RECEIPTS_PER_RUN = 300;
const MAP_OPTIONS = { concurrency: 5, stopOnError: false };

function recheck(context, { store, purchaseId }) {
  return syncFromHint(context, store, { kind: "subscription", transactionId: purchaseId });
}

function markIfLapsed({ db, now }, userId) {
  return db.runTransaction(async (transaction) => {
    const entitlement = await transaction.get(entitlementRef(db, userId));
    const hasLapsed = entitlement.get("active") && !isEntitled(entitlement.data(), now());
    if (hasLapsed) transaction.update(entitlement.ref, { active: false });
  });
}

/** The guards refuse these as soon as the operator's date passes. This is what tells the phones. */
async function endSandboxAmong(context, receipts) {
  if (isSandboxOpen(context)) return;
  const running = receipts.where("isSandbox", "==", true).where("state", "in", ["active", "grace"]);
  const { docs } = await running.limit(RECEIPTS_PER_RUN).get();
  for (const receipt of docs) await recordPurchase(context, receipt.data());
}

export function endSandboxPurchases(context) {
  return endSandboxAmong(context, receiptsOf(context.db));
}

/** The app calls this when a subscription's date has passed, since the store may have renewed it. */
export async function refreshEntitlement(context, request) {
  const userId = requireUser(request);
  const ownReceipts = receiptsOf(context.db).where("userId", "==", userId);
  await endSandboxAmong(context, ownReceipts);

  const receipts = await readQuery(ownReceipts);
  const due = receipts.filter(({ recheckAt }) => recheckAt !== null && recheckAt <= context.now());

  for (const receipt of due) await recheck(context, receipt);
  await markIfLapsed(context, userId);
}

export async function recheckSubscriptions(context) {
  const receipts = receiptsOf(context.db);
  const due = receipts.where("recheckAt", "<=", context.now()).orderBy("recheckAt");

  // Put off first, so that receipts which always fail cannot keep the others waiting.
  async function putOffAndRecheck(receipt) {
    await receipts.doc(receipt.id).update({ recheckAt: context.now() + HOUR / 2 });
    await recheck(context, receipt);
  }
  await pMap(await readQuery(due.limit(RECEIPTS_PER_RUN)), putOffAndRecheck, MAP_OPTIONS);
}

export async function recheckRefunds(context) {
  const stores = Object.entries(context.stores).filter(([, store]) => store);

  async function recheckStore([storeName, store]) {
    const hints = await store.listRefunds({ from: context.now() - 7 * DAY, to: context.now() });
    await pMap(hints, (hint) => syncFromHint(context, storeName, hint), MAP_OPTIONS);
  }
  await pMap(stores, recheckStore, MAP_OPTIONS);
}
