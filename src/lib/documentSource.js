import { doc } from "firebase/firestore";

/** One public document, kept for offline use. */
export function documentSource(collectionName, id) {
  return {
    key: [collectionName, id],
    target: (db) => doc(db, collectionName, id),
    keepOffline: true,
  };
}
