import { sendPasswordResetEmail, signInWithEmailAndPassword, updateProfile } from "firebase/auth";
import { doc, setDoc } from "firebase/firestore";
import { MINUTE } from "../../../functions/domain/time.js";
import { useCall } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";
import { askAuth } from "./authErrors.js";
import { keepGuestPass } from "./guestPass.js";

export function useAccountActions() {
  const services = useServices();
  const { auth, db } = services.firebase;
  const call = useCall();

  async function saveDisplayName({ displayName }) {
    await askAuth(auth.authStateReady());
    const user = auth.currentUser;
    const createdAt = Date.parse(user.metadata.creationTime);
    await askAuth(updateProfile(user, { displayName }));
    // A new token is what tells the rest of the app that the user has changed.
    await askAuth(user.getIdToken(true));
    await askAuth(
      setDoc(doc(db, "users", user.uid), { email: user.email, displayName, createdAt }),
    );
  }

  async function signIn({ email, password }) {
    await askAuth(auth.authStateReady());
    if (auth.currentUser?.isAnonymous) await keepGuestPass(services, email);
    await askAuth(signInWithEmailAndPassword(auth, email, password));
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
