import { doc } from "firebase/firestore";
import { keyOf } from "./queryKeys.js";

/** One public document, kept for offline use. */
export function documentSource(collectionName, id) {
  return {
    key: keyOf(collectionName, id),
    target: (db) => doc(db, collectionName, id),
    keepOffline: true,
  };
}
