import { doc } from "firebase/firestore";
import { keyOf } from "../../lib/queryKeys.js";

/** The `revision` of a match's record after its last change, live goals aside. */
export function matchRevisionSource(matchId) {
  return {
    key: keyOf("matchRevision", matchId),
    target: (db) => doc(db, "matchRevisions", matchId),
  };
}
