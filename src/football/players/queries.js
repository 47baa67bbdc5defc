import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { documentSource } from "../../lib/documentSource.js";
import { keyOf } from "../../lib/queryKeys.js";

const MAX_ROSTER_SIZE = 200;

export function playerSource(playerId) {
  return documentSource("players", playerId);
}

/** A team's current players, by surname. */
export function rosterSource(teamId) {
  return {
    key: keyOf("roster", teamId),
    target: (db) =>
      query(
        collection(db, "players"),
        where("teamId", "==", teamId),
        where("archived", "==", false),
        orderBy("sortName"),
        limit(MAX_ROSTER_SIZE),
      ),
    keepOffline: true,
  };
}
