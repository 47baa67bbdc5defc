import { beforeAuthStateChanged } from "firebase/auth";
import { askAuth } from "./authErrors.js";

const unblockers = new WeakMap();

/**
 * `askAuth` for a call that signs somebody in. Firebase waits longer for its reply than we do, so
 * one that we have called a failure is kept from succeeding, unless the person has tried again.
 */
export async function signInInTime(auth, signingIn) {
  unblockers.get(auth)?.();
  try {
    return await askAuth(signingIn);
  } catch (error) {
    const unblock = beforeAuthStateChanged(auth, (user) => {
      if (user) throw error;
    });
    unblockers.set(auth, unblock);
    signingIn.then(unblock, unblock);
    throw error;
  }
}
