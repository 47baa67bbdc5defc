import { httpsCallable } from "firebase/functions";
import { FORMAT } from "../../functions/domain/format.js";
import { Refusal } from "../../functions/domain/refusal.js";
import { deployedNameOf } from "../../functions/domain/region.js";
import { SECOND } from "../../functions/domain/time.js";
import { Unreachable, withDeadline } from "./errors.js";

// When it cannot refresh a token, the SDK calls as a stranger. That would read as a refusal.
async function requireToken(auth, asUserId) {
  await auth.authStateReady();
  await auth.currentUser?.getIdToken();
  if (asUserId && auth.currentUser?.uid !== asUserId) {
    throw new Refusal("unauthenticated", "Accedi di nuovo per continuare.");
  }
}

// Auth learns that an account was deleted on another phone only when it asks.
function signOutIfDeleted(auth) {
  auth.currentUser?.reload().catch(() => {});
}

/**
 * Calls the action named "feature.action". Throws a Refusal when the server said no, and
 * Unreachable when it said nothing. With `asUserId`, nothing is sent for any other account.
 */
export async function callServer(firebase, name, input, { timeout = 30 * SECOND, asUserId } = {}) {
  const [feature, action] = name.split(".");
  try {
    await withDeadline(requireToken(firebase.auth, asUserId), timeout);
    const callable = httpsCallable(firebase.functions, deployedNameOf(feature), { timeout });
    const { data } = await callable({ action, input, format: FORMAT });
    return data;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if (!error.details?.message) throw new Unreachable(error);
    if (error.code === "functions/unauthenticated") signOutIfDeleted(firebase.auth);
    throw new Refusal(
      error.code.replace("functions/", ""),
      error.details.message,
      error.details.fields,
      error.details.reason,
    );
  }
}
