import { randomInt } from "node:crypto";
import { Timestamp } from "firebase-admin/firestore";
import { invalidInput, notAllowed, notPossibleNow } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  INVITATION_DAYS,
  joinSchema,
} from "../../domain/teams/invitation.js";
import { DAY } from "../../domain/time.js";
import { countTowardsDailyLimit } from "../../lib/dailyLimits.js";
import { derivedId } from "../../lib/derivedId.js";
import { readAll } from "../../lib/documents.js";
import { entityRef, readOwned } from "../../lib/entities.js";
import { requireEditor, requireExistingUser, roleRef } from "../../lib/guards.js";

const MAX_OPEN_INVITATIONS = 10;
const MAX_CLUBS = 5;
const DAILY_ATTEMPTS = {
  name: "invitationCodes",
  max: 10,
  message: "Hai provato troppi codici oggi. Riprova domani.",
};

const inputSchema = z.object({ id: idSchema, clubId: idSchema });

function invitationRef(db, { id, clubId }) {
  return db.collection("invitations").doc(derivedId(clubId, id));
}

function newCode() {
  const anyCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return Array.from({ length: CODE_LENGTH }, anyCharacter).join("");
}

// The TTL policy may take a day to delete one that has expired.
function isOpen({ usedBy, expiresAt }, now) {
  return usedBy === null && expiresAt.toMillis() > now;
}

function replyOf({ id, code, expiresAt }) {
  return { id, code, expiresAt: expiresAt.toMillis() };
}

/** A club's codes that can still be used, the newest first. */
export async function readOpenInvitations({ db, now, reader }, clubId) {
  const query = db.collection("invitations").where("clubId", "==", clubId);
  const { docs } = await (reader ? reader.get(query) : query.get());
  return docs
    .map((snapshot) => snapshot.data())
    .filter((invitation) => isOpen(invitation, now()))
    .map(replyOf)
    .sort((first, second) => second.expiresAt - first.expiresAt);
}

/** For the club's owner. Replies with `{ id, code, expiresAt }`. */
export async function invite(context, request) {
  const { db, now } = context;
  const editorId = await requireEditor(context, request);
  const input = parseInput(inputSchema, request.data);

  return db.runTransaction(async (transaction) => {
    const source = { db, now, reader: transaction };
    await readOwned(source, "club", input.clubId, editorId);
    const stored = await transaction.get(invitationRef(db, input));
    if (stored.exists) return replyOf(stored.data());

    if ((await readOpenInvitations(source, input.clubId)).length >= MAX_OPEN_INVITATIONS) {
      throw notPossibleNow(`Ci sono già ${MAX_OPEN_INVITATIONS} inviti aperti: ritirane uno.`);
    }
    const expiresAt = Timestamp.fromMillis(now() + INVITATION_DAYS * DAY);
    const invitation = { ...input, code: newCode(), usedBy: null, expiresAt };
    transaction.create(stored.ref, invitation);
    return replyOf(invitation);
  });
}

export async function withdrawInvitation(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const input = parseInput(inputSchema, request.data);

  await db.runTransaction(async (transaction) => {
    await readOwned({ db, reader: transaction }, "club", input.clubId, editorId);
    const stored = await transaction.get(invitationRef(db, input));
    if (stored.get("usedBy")) {
      throw notPossibleNow("Il codice è già stato usato: puoi togliere il corrispondente.");
    }
    transaction.delete(stored.ref);
  });
}

// One answer for every bad code, so that none tells whether it ever existed.
function badCode() {
  const message = "Il codice è sbagliato, scaduto o già usato. Chiedine un altro alla redazione.";
  return invalidInput(message, "code");
}

/** Makes the caller a correspondent of the code's club. Replies with `{ clubName }`. */
export async function join(context, request) {
  const { db, auth, now } = context;
  const userId = await requireExistingUser(context, request);
  const { code } = parseInput(joinSchema, request.data);
  const { email, displayName = email } = await auth.getUser(userId);
  if (!email) throw notAllowed("Per usare un invito serve un account: registrati o accedi.");
  await countTowardsDailyLimit(context, userId, DAILY_ATTEMPTS);

  return db.runTransaction(async (transaction) => {
    const found = await transaction.get(db.collection("invitations").where("code", "==", code));
    if (found.empty) throw badCode();
    const invitation = found.docs[0].data();
    const [club, record] = await readAll(transaction, [
      entityRef(db, "club", invitation.clubId),
      roleRef(db, userId),
    ]);
    if (!club) throw badCode();

    // A hash is enough to recognise a call that is sent again, and outlives no account.
    const usedBy = derivedId(userId, code);
    const clubIds = record?.clubIds ?? [];
    if (invitation.usedBy === usedBy && clubIds.includes(club.id)) return { clubName: club.name };

    if (!isOpen(invitation, now())) throw badCode();
    if (record?.role === "editor") throw notPossibleNow("Fai già parte della redazione.");
    if (clubIds.includes(club.id)) throw notPossibleNow(`Sei già corrispondente di ${club.name}.`);
    if (clubIds.length >= MAX_CLUBS) {
      throw notPossibleNow(`Puoi essere corrispondente di ${MAX_CLUBS} società al massimo.`);
    }
    const member = { role: "reader", email, displayName, clubIds: [...clubIds, club.id] };
    transaction.set(roleRef(db, userId), member, { merge: true });
    transaction.update(found.docs[0].ref, { usedBy });
    return { clubName: club.name };
  });
}
