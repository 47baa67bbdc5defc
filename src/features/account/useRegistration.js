import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  linkWithCredential,
} from "firebase/auth";
import { useRef } from "react";
import { invalidInput } from "../../../functions/domain/refusal.js";
import { useServices } from "../../hooks/useServices.js";
import { isFinalAnswer } from "../../lib/errors.js";
import { askAuth, EMAIL_IN_USE, SESSION_ENDED, WRONG_LOGIN } from "./authErrors.js";
import { signInInTime } from "./signInInTime.js";
import { useAccountActions } from "./useAccountActions.js";

const OTHER_PASSWORD = invalidInput(
  "Questa email ha già un account con un'altra password. Se è nato dal tentativo di prima, scrivi la password di allora.",
  "password",
);

/** Gives `register(values)`. A guest who registers keeps their account, with all that it holds. */
export function useRegistration() {
  const { auth } = useServices().firebase;
  const { signIn, saveDisplayName } = useAccountActions();
  const wasInterrupted = useRef(false);

  function createLogin({ email, password }) {
    const user = auth.currentUser;
    return user?.isAnonymous
      ? askAuth(linkWithCredential(user, EmailAuthProvider.credential(email, password)))
      : signInInTime(auth, createUserWithEmailAndPassword(auth, email, password));
  }

  // The interrupted try may have made the login. Signing in proves that it has this password.
  async function resumeLogin(values) {
    await askAuth(auth.currentUser?.reload()).catch((error) => {
      if (error !== SESSION_ENDED) throw error;
    });
    try {
      await createLogin(values);
    } catch (error) {
      if (error !== EMAIL_IN_USE) throw error;
      await signIn(values).catch((failure) => {
        throw failure === WRONG_LOGIN ? OTHER_PASSWORD : failure;
      });
    }
  }

  return async function register(values) {
    await askAuth(auth.authStateReady());
    try {
      await (wasInterrupted.current ? resumeLogin(values) : createLogin(values));
      await saveDisplayName(values);
    } catch (error) {
      if (!isFinalAnswer(error)) wasInterrupted.current = true;
      throw error;
    }
  };
}
