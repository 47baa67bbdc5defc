import { collection, doc, limit, query, where } from "firebase/firestore";
import { LIVE_STATUSES } from "../../../functions/domain/match/status.js";
import { keyOf } from "../../lib/queryKeys.js";

// The most that firestore.rules lets one query list: more than a region's Sunday, or a match, holds.
export const MAX_LISTED_MATCHES = 1000;
const MAX_LISTED_EVENTS = 500;

export function matchSource(matchId) {
  return {
    key: keyOf("match", matchId),
    target: (db) => doc(db, "matches", matchId),
    keepOffline: true,
  };
}

/** A match's public events, in no order. */
export function matchEventsSource(matchId) {
  return {
    key: keyOf("matchEvents", matchId),
    target: (db) => query(collection(db, "matches", matchId, "events"), limit(MAX_LISTED_EVENTS)),
    keepOffline: true,
  };
}

/** The matches being played or at half-time, in no order. */
export function liveMatchesSource() {
  return {
    key: keyOf("liveMatches"),
    target: (db) =>
      query(
        collection(db, "matches"),
        where("status", "in", LIVE_STATUSES),
        limit(MAX_LISTED_MATCHES),
      ),
    // Every goal moves the sum of a score, and every whistle that of the clock.
    checkedFields: ["awayScore", "clock.startedAt", "clock.stoppedAt", "homeScore"],
    keepOffline: true,
  };
}

/** The matches of one matchday, in no order. */
export function matchdaySource(competitionId, matchday) {
  return {
    key: keyOf("matchday", competitionId, matchday),
    target: (db) =>
      query(
        collection(db, "matches"),
        where("competitionId", "==", competitionId),
        where("matchday", "==", matchday),
        limit(MAX_LISTED_MATCHES),
      ),
    keepOffline: true,
  };
}
