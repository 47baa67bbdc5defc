import { sendPasswordResetEmail, signInWithEmailAndPassword, updateProfile } from "firebase/auth";
import { doc, setDoc } from "firebase/firestore";
import { MINUTE } from "../../../functions/domain/time.js";
import { useCall } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";
import { Unreachable } from "../../lib/errors.js";
import { askAuth } from "./authErrors.js";
import { keepGuestPass } from "./guestPass.js";
import { signInInTime } from "./signInInTime.js";

const NAME_UNCONFIRMED =
  "Il server non risponde, ma il nome potrebbe essergli arrivato. Riprova per averne la conferma.";

export function useAccountActions() {
  const services = useServices();
  const { auth, db } = services.firebase;
  const call = useCall();

  async function storeName(user, displayName) {
    await updateProfile(user, { displayName });
    // A new token is what tells the rest of the app that the user has changed.
    await user.getIdToken(true);
    const createdAt = Date.parse(user.metadata.creationTime);
    const profile = { email: user.email, displayName: user.displayName, createdAt };
    await setDoc(doc(db, "users", user.uid), profile);
  }

  /** A name that has been sent cannot be called back, so silence is not reported as a failure. */
  async function saveDisplayName({ displayName }) {
    await askAuth(auth.authStateReady());
    await askAuth(storeName(auth.currentUser, displayName)).catch((error) => {
      throw error instanceof Unreachable ? new Unreachable(error, NAME_UNCONFIRMED) : error;
    });
  }

  async function signIn({ email, password }) {
    await askAuth(auth.authStateReady());
    if (auth.currentUser?.isAnonymous) await keepGuestPass(services, email);
    await signInInTime(auth, signInWithEmailAndPassword(auth, email, password));
  }

  /** An unknown address gets the same answer, so that nobody can learn who has an account. */
  async function sendPasswordReset({ email }) {
    const sending = sendPasswordResetEmail(auth, email).catch((error) => {
      if (error.code !== "auth/user-not-found") throw error;
    });
    await askAuth(sending);
  }

  async function signOut() {
    // With no signal this fails, and AlertsProvider tells the server as soon as it can.
    services.push.giveUpToken().catch(() => {});
    await auth.signOut();
  }

  async function deleteAccount() {
    await call("accounts.deleteAccount", { confirmed: true }, { timeout: MINUTE });
    await signOut();
  }

  return { signIn, sendPasswordReset, saveDisplayName, signOut, deleteAccount };
}
