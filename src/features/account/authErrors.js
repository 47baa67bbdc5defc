import { invalidInput, notAllowed } from "../../../functions/domain/refusal.js";
import { SECOND } from "../../../functions/domain/time.js";
import { Unreachable, withDeadline } from "../../lib/errors.js";

const AUTH_DEADLINE = 25 * SECOND;

export const WRONG_LOGIN = notAllowed("Email o password non corrette.");
export const EMAIL_IN_USE = invalidInput("Esiste già un account con questa email.", "email");
export const SESSION_ENDED = notAllowed("L'account è stato eliminato o ha cambiato password.");

const REFUSALS = {
  "auth/invalid-credential": WRONG_LOGIN,
  "auth/user-not-found": WRONG_LOGIN,
  "auth/wrong-password": WRONG_LOGIN,
  "auth/invalid-email": invalidInput("Scrivi un indirizzo email valido.", "email"),
  "auth/email-already-in-use": EMAIL_IN_USE,
  "auth/weak-password": invalidInput("Scegli una password più robusta.", "password"),
  "auth/user-disabled": notAllowed("Questo account è stato disattivato."),
  "auth/user-token-expired": SESSION_ENDED,
  "auth/too-many-requests": notAllowed("Troppi tentativi. Riprova tra qualche minuto."),
};

/** Waits for a call to Firebase Auth, and turns its errors into ours. */
export async function askAuth(call) {
  try {
    return await withDeadline(call, AUTH_DEADLINE);
  } catch (error) {
    if (error.code === "auth/network-request-failed") throw new Unreachable(error);
    throw REFUSALS[error.code] ?? error;
  }
}
