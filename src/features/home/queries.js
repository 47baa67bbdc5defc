import { collection, documentId, limit, orderBy, query, where } from "firebase/firestore";
import { chunksOf, MAX_QUERY_VALUES } from "../../../functions/domain/chunks.js";
import { seriesIdsIn, teamIdsIn } from "../../../functions/domain/alerts/follow.js";
import { LIVE_STATUSES } from "../../../functions/domain/match/status.js";
import { addDays, DAY, dayOf, HOUR } from "../../../functions/domain/time.js";
import {
  IDS_PER_LIVE_QUERY,
  liveOfTeamsSources,
  MAX_LISTED_MATCHES,
} from "../../football/matches/queries.js";
import { userKeyOf } from "../../lib/queryKeys.js";

// Home's sources take `topics`, the `topicsOfFollows` of the reader's follows.

/** How many follows Home names, at one read each. */
export const SHORTCUT_COUNT = 3;

const FIRST_LIVE_OF_COMPETITIONS = 4;
const FEED_PAGE_SIZE = 10;
// With more, their matches fill the screen above the feed, so it is read in shorter pages.
const MAX_TOPICS_OF_FULL_PAGE = 10;
// A match that nobody covers stays "scheduled" while it is played and until its result is in.
const STAYS_NEXT_FOR = 6 * HOUR;
const AWAITS_RESULT_FOR = 14 * DAY;
const AWAITS_DATE_FOR = 90 * DAY;
const MAX_UNSETTLED = 30;
const DATELESS_STATUSES = ["postponed", "suspended"];

/** The start of the keys of what a final whistle or a report puts out of date. */
export function newsKey(userId) {
  return userKeyOf(userId, "news");
}

// A read is free only while it is the very query that a listener holds.
function thisHour() {
  return Math.floor(Date.now() / HOUR) * HOUR;
}

function matchesSource(key, constraintsAt) {
  return {
    key,
    target: (db) => query(collection(db, "matches"), ...constraintsAt(thisHour())),
    keepOffline: true,
  };
}

/** The live matches of followed competitions: all of them, or `maxMatches` a source. */
export function liveOfCompetitionsSources(userId, topics, maxMatches = null) {
  return chunksOf(seriesIdsIn(topics), IDS_PER_LIVE_QUERY).map((ids) => {
    const source = matchesSource(userKeyOf(userId, "liveOfCompetitions", ids, maxMatches), () => [
      where("competition.seriesId", "in", ids),
      where("status", "in", LIVE_STATUSES),
      limit(maxMatches ?? MAX_LISTED_MATCHES),
    ]);
    return { ...source, maxMatches };
  });
}

/** Every live match of a followed team or player, and the first few of followed competitions. */
export function liveSources(userId, topics) {
  return [
    ...liveOfTeamsSources(userId, teamIdsIn(topics)),
    ...liveOfCompetitionsSources(userId, topics, FIRST_LIVE_OF_COMPETITIONS),
  ];
}

function nextMatchSource(userId, field, operator, id) {
  return matchesSource([...newsKey(userId), "nextMatch", field, id], (now) => [
    where(field, operator, id),
    where("status", "==", "scheduled"),
    where("kickoff", ">=", now - STAYS_NEXT_FOR),
    orderBy("kickoff"),
    limit(1),
  ]);
}

/** A list of one match for each follow, except those that are playing in `liveMatches`. */
export function nextMatchSources(userId, topics, liveMatches) {
  const ofTeams = teamIdsIn(topics)
    .filter((id) => !liveMatches.some(({ teamIds }) => teamIds.includes(id)))
    .map((id) => nextMatchSource(userId, "teamIds", "array-contains", id));
  const ofCompetitions = seriesIdsIn(topics)
    .filter((id) => !liveMatches.some(({ competition }) => competition.seriesId === id))
    .map((id) => nextMatchSource(userId, "competition.seriesId", "==", id));
  return [...ofTeams, ...ofCompetitions];
}

const UNSETTLED_LISTS = [
  {
    name: "awaitingResult",
    filtersAt: (now) => [
      where("status", "==", "scheduled"),
      where("kickoff", ">=", now - AWAITS_RESULT_FOR),
      where("kickoff", "<", now),
      orderBy("kickoff", "desc"),
    ],
  },
  {
    name: "awaitingDate",
    idsPerQuery: MAX_QUERY_VALUES / DATELESS_STATUSES.length,
    filtersAt: (now) => [
      where("status", "in", DATELESS_STATUSES),
      where("kickoff", ">=", now - AWAITS_DATE_FOR),
      orderBy("kickoff", "desc"),
    ],
  },
  {
    name: "movedAway",
    filtersAt: (now) => [
      where("movedFrom.when.day", ">=", dayOf(now)),
      where("movedFrom.when.day", "<=", addDays(dayOf(now), 7)),
      orderBy("movedFrom.when.day"),
    ],
  },
];

/** Followed teams' matches that lack a result or a new date, or were to be played within a week. */
export function unsettledSources(userId, topics) {
  return UNSETTLED_LISTS.flatMap(({ name, filtersAt, idsPerQuery = MAX_QUERY_VALUES }) =>
    chunksOf(teamIdsIn(topics), idsPerQuery).map((ids) =>
      matchesSource([...newsKey(userId), name, ids], (now) => [
        where("teamIds", "array-contains-any", ids),
        ...filtersAt(now),
        limit(MAX_UNSETTLED),
      ]),
    ),
  );
}

/** Paged sources that together hold the feed, newest first. */
export function feedSources(userId, topics) {
  return chunksOf(topics, MAX_QUERY_VALUES).map((chunk) => ({
    key: [...newsKey(userId), "feed"],
    target: (db) =>
      query(
        collection(db, "feed"),
        where("topics", "array-contains-any", chunk),
        orderBy("at", "desc"),
        orderBy(documentId(), "desc"),
      ),
    topics: chunk,
    pageSize: topics.length <= MAX_TOPICS_OF_FULL_PAGE ? FEED_PAGE_SIZE : FEED_PAGE_SIZE / 2,
    cursorOf: (item) => [item.at, item.id],
    keepOffline: true,
  }));
}
