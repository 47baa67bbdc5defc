import { collection, doc, documentId, limit, orderBy, query, where } from "firebase/firestore";
import { keyOf } from "../../lib/queryKeys.js";

const PAGE_SIZE = 10;

export function columnSource(columnId) {
  return {
    key: keyOf("column", columnId),
    target: (db) => doc(db, "columns", columnId),
    keepOffline: true,
  };
}

function newestFirst(filter) {
  return {
    target: (db) =>
      query(
        collection(db, "columns"),
        filter,
        orderBy("publishedAt", "desc"),
        orderBy(documentId(), "desc"),
      ),
    pageSize: PAGE_SIZE,
    cursorOf: (column) => [column.publishedAt, column.id],
  };
}

export function latestColumnsSource(kind) {
  return {
    key: keyOf("columns", kind),
    ...newestFirst(where("kind", "==", kind)),
    keepOffline: true,
  };
}

/** A category's Top 5+1, from its latest matchday back. */
export function categoryTopsSource(category) {
  return {
    key: keyOf("columns", "top5plus1", category),
    target: (db) =>
      query(
        collection(db, "columns"),
        where("kind", "==", "top5plus1"),
        where("category", "==", category),
        orderBy("season", "desc"),
        orderBy("matchday", "desc"),
        orderBy(documentId(), "desc"),
      ),
    pageSize: PAGE_SIZE,
    cursorOf: (column) => [column.season, column.matchday, column.id],
    keepOffline: true,
  };
}

export function playerColumnsSource(playerId) {
  return {
    key: keyOf("playerColumns", playerId),
    ...newestFirst(where("playerIds", "array-contains", playerId)),
  };
}

/** An entry holds only its players' ids, so one who is renamed or hidden is shown as they are now. */
export function columnPlayersSource(playerIds) {
  return {
    key: keyOf("columnPlayers", [...playerIds].sort()),
    target: (db) =>
      query(
        collection(db, "players"),
        where(documentId(), "in", playerIds),
        limit(playerIds.length),
      ),
    keepOffline: true,
  };
}
