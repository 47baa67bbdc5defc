import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { keyOf, userKeyOf } from "../../lib/queryKeys.js";

export function followsSource(userId) {
  return {
    key: userKeyOf(userId, "follows"),
    target: (db) => query(collection(db, "follows"), where("userId", "==", userId)),
    keepOffline: true,
  };
}

/** A list that holds the newest season of a competition. */
export function latestSeasonSource(seriesId) {
  const constraints = [where("seriesId", "==", seriesId), orderBy("season", "desc"), limit(1)];
  return {
    key: keyOf("latestSeason", seriesId),
    target: (db) => query(collection(db, "competitions"), ...constraints),
    keepOffline: true,
  };
}
