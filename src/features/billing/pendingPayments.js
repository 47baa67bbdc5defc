import { z } from "../../../functions/domain/schema.js";
import { DAY } from "../../../functions/domain/time.js";
import { readStoredJson, storeJson } from "../../lib/storedJson.js";

// A payment belongs to the phone's store account, whoever is signed in to the app.
const STORAGE_KEY = "pendingPayments";

// Apple drops a request for a parent's approval after this long, and never tells of a refusal.
const APPROVAL_LIFETIME = DAY;
const NOTE_LIFETIME = 30 * DAY;

const NO_CHOICE = { matchId: null, mediaIds: [] };

const notesSchema = z.array(
  z.object({
    checkoutId: z.string(),
    productId: z.string(),
    matchId: z.string().nullable(),
    mediaIds: z.array(z.string()),
    startedAt: z.number(),
  }),
);

async function readNotes(storage) {
  return notesSchema.safeParse(await readStoredJson(storage, STORAGE_KEY)).data ?? [];
}

// A full phone must not make a payment look as if it had failed.
function storeNotes(storage, notes) {
  return storeJson(storage, STORAGE_KEY, notes.length > 0 ? notes : null).catch(() => {});
}

/** `payment` is `{ checkoutId, productId }`, with `matchId` and `mediaIds` for photos or a video. */
export async function rememberPending(storage, payment, now = Date.now()) {
  const recent = (await readNotes(storage)).filter((note) => now - note.startedAt < NOTE_LIFETIME);
  await storeNotes(storage, [...recent, { ...NO_CHOICE, ...payment, startedAt: now }]);
}

export async function forgetPending(storage, checkoutId) {
  const others = (await readNotes(storage)).filter((note) => note.checkoutId !== checkoutId);
  await storeNotes(storage, others);
}

/**
 * This phone's open payments, each `{ id, productId, matchId, mediaIds, state }`. The state is
 * "pending" at the store, "paid" and not yet confirmed by us, or "requested": it was pending when
 * it was made, and the store does not say whether it still is.
 */
export async function readPendingPayments({ billing, storage }, now = Date.now()) {
  const notes = await readNotes(storage);
  const transactions = await billing.getTransactions().catch(() => null);

  const listed = (transactions ?? []).map(({ transactionId, checkoutId, productId, isPending }) => {
    const { matchId, mediaIds } = notes.find((note) => note.checkoutId === checkoutId) ?? NO_CHOICE;
    const state = isPending ? "pending" : "paid";
    return { id: checkoutId ?? transactionId, productId, matchId, mediaIds, state };
  });
  if (transactions && billing.listsPending) return listed;

  const requested = notes
    .filter((note) => now - note.startedAt < APPROVAL_LIFETIME)
    .filter((note) => !listed.some(({ id }) => id === note.checkoutId))
    .map(({ checkoutId, startedAt, ...note }) => ({ ...note, id: checkoutId, state: "requested" }));
  return [...listed, ...requested];
}

/** A requested payment may have been refused, so it stands in the way of nothing. */
export function isSurelyOpen(payment) {
  return payment.state !== "requested";
}
