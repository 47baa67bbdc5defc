import { signInAnonymously } from "firebase/auth";
import { askAuth } from "./authErrors.js";
import { signInInTime } from "./signInInTime.js";

const guestsBeingMade = new WeakMap();

/**
 * The id of whoever is using the app. A signed-out reader gets a guest account, but only when they
 * first follow or buy: Firebase limits sign-ups from one address, and a whole ground shares one.
 */
export async function ensureUserId({ auth }) {
  await askAuth(auth.authStateReady());
  if (auth.currentUser) return auth.currentUser.uid;

  // Two quick taps must not make two guests.
  if (!guestsBeingMade.has(auth)) {
    const signingIn = signInInTime(auth, signInAnonymously(auth));
    const guest = signingIn.finally(() => guestsBeingMade.delete(auth));
    guestsBeingMade.set(auth, guest);
  }
  const { user } = await guestsBeingMade.get(auth);
  return user.uid;
}
