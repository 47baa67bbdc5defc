import { randomUUID } from "node:crypto";
import { Timestamp } from "firebase-admin/firestore";
import { notAllowed } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { DAY } from "../../domain/time.js";
import { requireExistingUser } from "../../lib/guards.js";
import { eraseAccount, moveAccount } from "./accountData.js";

const PASS_LIFETIME = 400 * DAY;

const passSchema = z.object({ guestId: idSchema, secret: idSchema });

function isGuest(request) {
  const { firebase, email } = request.auth.token;
  return firebase?.sign_in_provider === "anonymous" && !email;
}

/**
 * A guest who is about to sign in loses the guest's login, and with it any way to prove who they
 * were. The pass is that proof. It lasts over a year, so a move that was cut off can finish later.
 */
export async function issueGuestPass({ db, now }, request) {
  const guestId = await requireExistingUser({ db }, request);
  if (!isGuest(request)) throw notAllowed("Questo account è già registrato.");

  const secret = randomUUID();
  const expiresAt = Timestamp.fromMillis(now() + PASS_LIFETIME);
  await db.collection("guestPasses").doc(guestId).set({ secret, expiresAt });
  return { guestId, secret };
}

/** Brings a guest's follows and purchases into the caller's account, then deletes the guest. */
export async function adoptGuest(context, request) {
  const userId = await requireExistingUser(context, request);
  const { guestId, secret } = parseInput(passSchema, request.data);

  const pass = await context.db.collection("guestPasses").doc(guestId).get();
  const { users } = await context.auth.getUsers([{ uid: guestId }]);
  const hasRegistered = users.some(({ email }) => email);
  if (pass.get("secret") !== secret || guestId === userId || hasRegistered) {
    throw notAllowed("I dati usati senza account non sono più disponibili.");
  }
  await moveAccount(context, guestId, userId);
  await eraseAccount(context, guestId);
}
