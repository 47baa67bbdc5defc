import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { initializeFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import { REGION } from "../../functions/domain/region.js";

/** Without a `persistence`, Auth forgets the user at each restart. */
export function createFirebase({ options, persistence, appName, firestoreSettings = {} }) {
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence });
  auth.languageCode = "it";
  return {
    auth,
    db: initializeFirestore(app, firestoreSettings),
    functions: getFunctions(app, REGION),
  };
}
