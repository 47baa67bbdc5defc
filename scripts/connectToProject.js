import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

/**
 * The `{ db, auth, now }` that the server's functions take, on a Firebase project. It acts as the
 * operator who ran `gcloud auth application-default login`.
 */
export function connectToProject(projectId) {
  // Auth refuses a person's own credentials unless they name a project to count the calls against.
  process.env.GOOGLE_CLOUD_QUOTA_PROJECT ??= projectId;
  const app = initializeApp({ projectId }, projectId);
  return { db: getFirestore(app), auth: getAuth(app), now: Date.now };
}
