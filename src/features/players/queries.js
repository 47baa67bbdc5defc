import { collection, doc, limit, orderBy, query, where } from "firebase/firestore";

const LONGEST_ROSTER = 200;

export function playerSource(playerId) {
  return {
    key: ["player", playerId],
    target: (db) => doc(db, "players", playerId),
    keepOffline: true,
  };
}

/** A team's current players, by surname. */
export function rosterSource(teamId) {
  return {
    key: ["roster", teamId],
    target: (db) =>
      query(
        collection(db, "players"),
        where("teamId", "==", teamId),
        where("archived", "==", false),
        orderBy("sortName"),
        limit(LONGEST_ROSTER),
      ),
    keepOffline: true,
  };
}
