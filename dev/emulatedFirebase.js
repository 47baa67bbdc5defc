import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { createFirebase } from "../src/services/firebase.js";

export function createEmulatedFirebase({ projectId, ports, host, ...settings }) {
  const firebase = createFirebase({ options: { projectId, apiKey: "demo" }, ...settings });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
