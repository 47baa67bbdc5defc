import { and, collection, doc, limit, or, query, where } from "firebase/firestore";
import { chunksOf, MAX_QUERY_VALUES } from "../../../functions/domain/chunks.js";
import { groupsOf } from "../../../functions/domain/groupBy.js";
import { isGoal, scoringTeamId } from "../../../functions/domain/match/events.js";
import { LIVE_SHARD_COUNT, liveShardOf } from "../../../functions/domain/match/liveShards.js";
import { sideOf, SIDES } from "../../../functions/domain/match/sides.js";
import { LIVE_STATUSES } from "../../../functions/domain/match/status.js";
import { documentSource } from "../../lib/documentSource.js";
import { keyOf, userKeyOf } from "../../lib/queryKeys.js";

// The most that firestore.rules lets one query list: more than a region's Sunday, or a match, holds.
export const MAX_LISTED_MATCHES = 1000;
const MAX_LISTED_EVENTS = 500;

const MAX_NEXT_SCORES = 3;

export const IDS_PER_LIVE_QUERY = MAX_QUERY_VALUES / LIVE_STATUSES.length;

/** Every match that passes the `filters`, in no order. */
export function allMatchesWhere(key, filters) {
  return {
    key,
    target: (db) => query(collection(db, "matches"), ...filters, limit(MAX_LISTED_MATCHES)),
    keepOffline: true,
  };
}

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

/** The competitions that play in a week, for `competitionsIn`. */
export function weekSource(monday) {
  return documentSource("weeks", monday);
}

/** The documents that together say which matches are live, each for `liveMatchesIn`. */
export function liveShardsSource() {
  return {
    key: keyOf("liveShards"),
    target: (db) => query(collection(db, "liveShards"), limit(LIVE_SHARD_COUNT)),
    keepOffline: true,
  };
}

/** The one of those that lists a competition's matches. */
export function liveShardSource(competitionId) {
  return documentSource("liveShards", liveShardOf(competitionId));
}

export function liveOfCompetitionSource(competitionId) {
  return allMatchesWhere(keyOf("liveOfCompetition", competitionId), [
    where("competitionId", "==", competitionId),
    where("status", "in", LIVE_STATUSES),
  ]);
}

export function liveOfTeamsSources(userId, teamIds) {
  return chunksOf(teamIds, IDS_PER_LIVE_QUERY).map((ids) =>
    allMatchesWhere(userKeyOf(userId, "liveOfTeams", ids), [
      where("teamIds", "array-contains-any", ids),
      where("status", "in", LIVE_STATUSES),
    ]),
  );
}

/** Each `{ id, field, score }` that one lost update could hide: a goal, or the undoing of the last. */
function nextScoresOf(match) {
  const step = (side, goals) => {
    const field = `${side}Score`;
    return { id: match.id, field, score: match[field] + goals };
  };
  const scored = SIDES.map((side) => step(side, 1));
  const lastGoal = match.latestEvents.filter(isGoal).at(-1);
  if (!lastGoal) return scored;
  return [...scored, step(sideOf(match, scoringTeamId(lastGoal, match)), -1)];
}

function hasNextScore(matches) {
  const groups = groupsOf(matches.flatMap(nextScoresOf), ({ field, score }) => `${field} ${score}`);
  const cases = groups.map((alike) => {
    const [{ field, score }] = alike;
    const ids = alike.map(({ id }) => id);
    return and(where("id", "in", ids), where(field, "==", score));
  });
  return or(...cases);
}

/**
 * For `checkConnection`: those of `liveMatches` in which the phone has missed a goal or its undoing.
 * What it finds, Firestore also hands to their listeners. Finding none costs one read for 10 matches.
 */
export function missedGoalTargets(db, liveMatches) {
  if (liveMatches.length === 0) return [doc(db, "matches", "none")];
  return chunksOf(liveMatches, MAX_QUERY_VALUES / MAX_NEXT_SCORES).map((matches) =>
    query(collection(db, "matches"), hasNextScore(matches), limit(matches.length)),
  );
}

export function matchdaySource(competitionId, matchday) {
  return allMatchesWhere(keyOf("matchday", competitionId, matchday), [
    where("competitionId", "==", competitionId),
    where("matchday", "==", matchday),
  ]);
}
