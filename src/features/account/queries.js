import { doc } from "firebase/firestore";

export function roleSource(userId) {
  return { key: ["user", userId, "role"], target: (db) => doc(db, "roles", userId) };
}
