import { parseInput, z } from "../../domain/schema.js";
import { readAll } from "../../lib/documents.js";
import { requireExistingUser } from "../../lib/guards.js";

const MAX_PHONES = 50;
const TOKEN_MESSAGE = "Il codice di questo telefono non è valido.";

const detachSchema = z.object({
  token: z.string(TOKEN_MESSAGE).regex(/^(?!__)[\w:.-]{16,1000}$/, TOKEN_MESSAGE),
});

const attachSchema = detachSchema.extend({
  platform: z.enum(["android", "ios"], "Le notifiche arrivano solo su Android e iPhone."),
});

/** The token is the document's id, so it belongs to one account at a time. */
function tokenRef(db, token) {
  return db.collection("pushTokens").doc(token);
}

/** An account's phones once more, where they can be read by its id. */
function phoneListRef(db, userId) {
  return db.collection("phoneLists").doc(userId);
}

/** The `{ token, platform }` of every phone of these accounts, in one round trip. */
export async function readPhonesOf(db, userIds) {
  const references = userIds.map((userId) => phoneListRef(db, userId));
  return (await readAll(db, references)).flatMap((list) => list?.phones ?? []);
}

/** Those of the phones that are still attached to an account. */
export async function readAttachedPhones(db, tokens) {
  const references = tokens.map((token) => tokenRef(db, token));
  const attached = (await readAll(db, references)).filter(Boolean);
  return attached.map(({ id, platform }) => ({ token: id, platform }));
}

function phonesWithout(list, token) {
  return (list.get("phones") ?? []).filter((phone) => phone.token !== token);
}

async function removeFromList(db, transaction, { userId, token }) {
  const list = await transaction.get(phoneListRef(db, userId));
  const phones = phonesWithout(list, token);
  if (phones.length > 0) transaction.set(list.ref, { phones });
  else transaction.delete(list.ref);
}

/** Takes a phone from its account; with `onlyOfUserId`, from no other account than that. */
export function forgetPhone(db, token, { onlyOfUserId } = {}) {
  return db.runTransaction(async (transaction) => {
    const userId = (await transaction.get(tokenRef(db, token))).get("userId");
    if (!userId || (onlyOfUserId && onlyOfUserId !== userId)) return;

    await removeFromList(db, transaction, { userId, token });
    transaction.delete(tokenRef(db, token));
  });
}

/**
 * Sends the caller's alerts to a phone, in place of any other account's. In a full list the oldest
 * phone gives way, since nobody can detach one that they no longer have.
 */
export async function attachPhone({ db }, request) {
  const userId = await requireExistingUser({ db }, request);
  const { token, platform } = parseInput(attachSchema, request.data);

  await db.runTransaction(async (transaction) => {
    const holderId = (await transaction.get(tokenRef(db, token))).get("userId");
    if (holderId === userId) return;

    const list = await transaction.get(phoneListRef(db, userId));
    if (holderId) await removeFromList(db, transaction, { userId: holderId, token });
    const phones = [...phonesWithout(list, token), { token, platform }];
    for (const old of phones.slice(0, -MAX_PHONES)) transaction.delete(tokenRef(db, old.token));
    transaction.set(list.ref, { phones: phones.slice(-MAX_PHONES) });
    transaction.set(tokenRef(db, token), { userId, platform });
  });
}

/**
 * Stops a phone's alerts. It needs no login, since a phone that signed out with no signal has none
 * by the time it can ask. The proof is the token, which only that phone knows.
 */
export async function detachPhone({ db }, request) {
  const { token } = parseInput(detachSchema, request.data);
  await forgetPhone(db, token);
}
