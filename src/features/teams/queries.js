import { doc } from "firebase/firestore";

export function teamSource(teamId) {
  return { key: ["team", teamId], target: (db) => doc(db, "teams", teamId), keepOffline: true };
}
