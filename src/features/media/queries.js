import { collection, documentId, limit, orderBy, query, where } from "firebase/firestore";
import { keyOf, userKeyOf } from "../../lib/queryKeys.js";

const PAGE_SIZE = 24;
const MAX_CREDITS_SHOWN = 50;

const cursorOf = ({ createdAt, id }) => [createdAt, id];

function itemsOf(db, matchId, kind) {
  return query(collection(db, "media"), where("matchId", "==", matchId), where("kind", "==", kind));
}

function purchasesOf(db, userId) {
  return query(collection(db, "purchases"), where("userId", "==", userId));
}

export function matchPhotosSource(matchId) {
  return {
    key: keyOf("media", matchId, "photos"),
    target: (db) =>
      query(itemsOf(db, matchId, "photo"), orderBy("createdAt"), orderBy(documentId())),
    pageSize: PAGE_SIZE,
    cursorOf,
    keepOffline: true,
  };
}

/** A list that holds the match's video, if there is one on sale. */
export function matchVideoSource(matchId) {
  return {
    key: keyOf("media", matchId, "video"),
    target: (db) => query(itemsOf(db, matchId, "video"), limit(1)),
    keepOffline: true,
  };
}

export function matchPurchasesSource(userId, matchId) {
  return {
    key: userKeyOf(userId, "matchPurchases", matchId),
    target: (db) => query(purchasesOf(db, userId), where("matchId", "==", matchId)),
    keepOffline: true,
  };
}

export function purchasesSource(userId) {
  return {
    key: userKeyOf(userId, "purchases"),
    target: (db) =>
      query(purchasesOf(db, userId), orderBy("createdAt", "desc"), orderBy(documentId(), "desc")),
    pageSize: PAGE_SIZE,
    cursorOf,
    keepOffline: true,
  };
}

export function creditsSource(userId) {
  const filters = [where("userId", "==", userId), where("refundedAt", "==", null)];
  return {
    key: userKeyOf(userId, "credits"),
    target: (db) => query(collection(db, "credits"), ...filters, limit(MAX_CREDITS_SHOWN)),
    keepOffline: true,
  };
}
