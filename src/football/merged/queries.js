import { collection, limit, query, where } from "firebase/firestore";
import { keyOf } from "../../lib/queryKeys.js";

/** The one of the "players" or "teams" into which `id` was merged, unless that player is hidden. */
export function heirSource(collectionName, id) {
  return {
    key: keyOf("heir", collectionName, id),
    target: (db) =>
      query(collection(db, collectionName), where("mergedIds", "array-contains", id), limit(1)),
  };
}
