import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { DAY } from "../../../functions/domain/time.js";
import { userKeyOf } from "../../lib/queryKeys.js";

// More pending ones come into the list as these are decided.
const MAX_LISTED = 30;
const ANSWER_SHOWN_FOR = 7 * DAY;

function proposalsOf(db, userId, ...constraints) {
  const isReader = where("readerIds", "array-contains", userId);
  return query(collection(db, "proposals"), isReader, ...constraints, limit(MAX_LISTED));
}

/** The proposals that an editor has sent or received, and nobody has decided yet. Oldest first. */
export function pendingProposalsSource(userId) {
  return {
    key: userKeyOf(userId, "proposals", "pending"),
    target: (db) => proposalsOf(db, userId, where("status", "==", "pending"), orderBy("sentAt")),
  };
}

/** An editor's own proposals that were decided lately, the last one first. */
export function answeredProposalsSource(userId) {
  return {
    key: userKeyOf(userId, "proposals", "answered"),
    target: (db) =>
      proposalsOf(
        db,
        userId,
        where("senderId", "==", userId),
        where("decidedAt", ">", Date.now() - ANSWER_SHOWN_FOR),
        orderBy("decidedAt", "desc"),
      ),
  };
}

/** The proposals about one match that an editor may see, in no order. */
export function matchProposalsSource(userId, matchId) {
  return {
    key: userKeyOf(userId, "proposals", "match", matchId),
    target: (db) => proposalsOf(db, userId, where("matchId", "==", matchId)),
  };
}
