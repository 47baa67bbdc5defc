import { httpsCallable } from "firebase/functions";
import { FORMAT } from "../../functions/domain/format.js";
import { Refusal } from "../../functions/domain/refusal.js";
import { deployedNameOf } from "../../functions/domain/region.js";
import { SECOND } from "../../functions/domain/time.js";
import { Unreachable, withDeadline } from "./errors.js";

const NO_ANSWER_CODES = [
  "auth/network-request-failed",
  "functions/cancelled",
  "functions/deadline-exceeded",
  "functions/internal",
];
const SIGNED_OUT_CODES = [
  "auth/user-disabled",
  "auth/user-token-expired",
  "functions/unauthenticated",
];
// The SDK says "internal" for a crashed function too. Only its message has the HTTP status.
const HTTP_ERROR_STATUS = /\[[45]\d\d\]$/;

const appTooOldListeners = new Set();

/** Calls `listener` whenever the server says that this app is too old. Returns how to stop. */
export function onAppTooOld(listener) {
  appTooOldListeners.add(listener);
  return () => appTooOldListeners.delete(listener);
}

function signedOut() {
  return new Refusal("unauthenticated", "Accedi di nuovo per continuare.");
}

// When it cannot refresh a token, the SDK calls as a stranger. That would read as a refusal.
async function requireToken(auth, asUserId) {
  await auth.authStateReady();
  await auth.currentUser?.getIdToken();
  if (asUserId && auth.currentUser?.uid !== asUserId) throw signedOut();
}

// Auth learns that an account was deleted on another phone only when it asks.
function signOutIfDeleted(auth) {
  auth.currentUser?.reload().catch(() => {});
}

function fromSdkError(error) {
  if (error.details?.message) {
    const { message, fields, reason } = error.details;
    return new Refusal(error.code.replace("functions/", ""), message, fields, reason);
  }
  if (SIGNED_OUT_CODES.includes(error.code)) return signedOut();
  if (HTTP_ERROR_STATUS.test(error.message)) {
    const fault = new Refusal("internal", "Il server ha avuto un problema. Riprova tra poco.");
    fault.cause = error;
    return fault;
  }
  return NO_ANSWER_CODES.includes(error.code) ? new Unreachable(error) : error;
}

/**
 * Calls the action named "feature.action". Throws a Refusal when the server said no or failed, and
 * Unreachable when it said nothing; any other error is the app's own. With `asUserId`, nothing is
 * sent for any other account.
 */
export async function callServer(firebase, name, input, { timeout = 30 * SECOND, asUserId } = {}) {
  const [feature, action] = name.split(".");
  try {
    await withDeadline(requireToken(firebase.auth, asUserId), timeout);
    const callable = httpsCallable(firebase.functions, deployedNameOf(feature), { timeout });
    const { data } = await callable({ action, input, format: FORMAT });
    return data;
  } catch (error) {
    if (error.code === "functions/unauthenticated") signOutIfDeleted(firebase.auth);
    if (error.details?.reason === "appTooOld") appTooOldListeners.forEach((listener) => listener());
    throw fromSdkError(error);
  }
}
