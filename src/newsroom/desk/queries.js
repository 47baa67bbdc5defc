import { collection, documentId, limit, orderBy, query, where } from "firebase/firestore";
import { UNDER_WAY_STATUSES } from "../../../functions/domain/match/status.js";
import { searchWordsFor } from "../../../functions/domain/search.js";
import { addDays, kickoffOf } from "../../../functions/domain/time.js";
import { wordFiltersFor } from "../../football/search/queries.js";
import { keyOf, userKeyOf } from "../../lib/queryKeys.js";

// The agenda opens three lists of matches at once.
const MATCHES_PER_PAGE = 10;
const ENTITIES_PER_PAGE = 40;
const SEASONS_PER_PAGE = 20;
const MAX_LISTED_TEAMS = 300;
const MAX_NOTES = 5;

function matchConstraintsOf(list, day) {
  const dayStart = kickoffOf(day, "00:00");
  const dayEnd = kickoffOf(addDays(day, 1), "00:00");
  const hasNoResult = where("status", "in", ["scheduled", ...UNDER_WAY_STATUSES]);
  const earliestFirst = [orderBy("kickoff"), orderBy(documentId())];
  const latestFirst = [orderBy("kickoff", "desc"), orderBy(documentId(), "desc")];
  const lists = {
    today: [where("kickoff", ">=", dayStart), where("kickoff", "<", dayEnd), ...earliestFirst],
    overdue: [hasNoResult, where("kickoff", "<", dayStart), ...latestFirst],
    upcoming: [where("kickoff", ">=", dayEnd), ...earliestFirst],
    withoutResult: [hasNoResult, where("kickoff", "<", dayEnd), ...latestFirst],
    postponed: [where("status", "==", "postponed"), ...latestFirst],
    played: [where("status", "==", "finished"), ...latestFirst],
  };
  return lists[list];
}

/**
 * One `list` of the matches that an editor works on or, with `teamId`, of all of a team's matches.
 * The key leaves the day out, so that what was read on Saturday is still there offline on Sunday.
 */
export function editorMatchesSource(userId, { list, day, teamId = null }) {
  const scope = teamId
    ? where("teamIds", "array-contains", teamId)
    : where("editorIds", "array-contains", userId);
  return {
    key: userKeyOf(userId, "editorMatches", list, teamId),
    target: (db) => query(collection(db, "matches"), scope, ...matchConstraintsOf(list, day)),
    pageSize: MATCHES_PER_PAGE,
    cursorOf: (match) => [match.kickoff, match.id],
    keepOffline: true,
  };
}

/** An editor's documents in a public collection. `shelf` is active, archived or hidden. */
export function ownedSource(userId, collectionName, { typed, shelf }) {
  const words = searchWordsFor(typed);
  const isByName = words.length === 0;
  const constraints = [
    where("ownerId", "==", userId),
    shelf === "hidden"
      ? where("hidden", "==", true)
      : where("archived", "==", shelf === "archived"),
    ...wordFiltersFor(typed),
    ...(isByName ? [orderBy("sortName")] : []),
    orderBy(documentId()),
  ];
  return {
    key: userKeyOf(userId, "owned", collectionName, shelf, words.join(" ") || null),
    target: (db) => query(collection(db, collectionName), ...constraints),
    pageSize: ENTITIES_PER_PAGE,
    cursorOf: ({ sortName, id }) => (isByName ? [sortName, id] : [id]),
    keepOffline: isByName,
  };
}

/** Every season's competitions, newest season first, each for `listingsIn`. */
export function allDirectoriesSource() {
  return {
    key: keyOf("allDirectories"),
    target: (db) => query(collection(db, "directories"), orderBy("season", "desc")),
    pageSize: SEASONS_PER_PAGE,
    cursorOf: ({ season }) => [season],
    keepOffline: true,
  };
}

export function archivedEntrantsSource(competitionId) {
  return {
    key: keyOf("archivedEntrants", competitionId),
    target: (db) =>
      query(
        collection(db, "teams"),
        where("competitionIds", "array-contains", competitionId),
        where("archived", "==", true),
        limit(MAX_LISTED_TEAMS),
      ),
  };
}

/** Some of the editor's changes that have not reached all of their copies yet. */
export function staleCopiesSource(userId) {
  return {
    key: userKeyOf(userId, "staleCopies"),
    target: (db) =>
      query(collection(db, "staleCopies"), where("editorId", "==", userId), limit(MAX_NOTES)),
  };
}
