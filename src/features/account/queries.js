import { doc } from "firebase/firestore";
import { userKeyOf } from "../../lib/queryKeys.js";

export function roleSource(userId) {
  return {
    key: userKeyOf(userId, "role"),
    target: (db) => doc(db, "roles", userId),
    keepOffline: true,
  };
}
