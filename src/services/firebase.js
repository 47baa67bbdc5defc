import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { initializeFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import { REGION } from "../../functions/domain/region.js";

// Streaming depends on the platform's XMLHttpRequest and on the network. Long polling works on all.
const FIRESTORE_SETTINGS = { experimentalForceLongPolling: true };

/** Without a `persistence`, Auth forgets the user at each restart. */
export function createFirebase({ options, persistence, appName }) {
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence });
  auth.languageCode = "it";
  return {
    auth,
    db: initializeFirestore(app, FIRESTORE_SETTINGS),
    functions: getFunctions(app, REGION),
  };
}
