import { collection, limit, query, where } from "firebase/firestore";
import { documentSource } from "../../lib/documentSource.js";
import { userKeyOf } from "../../lib/queryKeys.js";

export function stagePlanSource(competitionId) {
  return documentSource("stagePlans", competitionId);
}

/** One of the brackets that wait for an editor. The next comes up once that is seen to. */
export function waitingBracketsSource(editorId) {
  return {
    key: userKeyOf(editorId, "waitingBrackets"),
    target: (db) => query(collection(db, "brackets"), where("waitsFor", "==", editorId), limit(1)),
  };
}
