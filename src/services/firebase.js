import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import { REGION } from "../../functions/domain/region.js";

/** Without a `persistence`, Auth forgets the user at each restart. */
export function createFirebase({ options, persistence, appName }) {
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence });
  auth.languageCode = "it";
  return { auth, db: getFirestore(app), functions: getFunctions(app, REGION) };
}
