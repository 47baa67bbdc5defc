import { collection, documentId, limit, orderBy, query, where } from "firebase/firestore";
import { chunksOf, MAX_QUERY_VALUES } from "../../../functions/domain/chunks.js";
import { STATUSES } from "../../../functions/domain/match/status.js";
import { addDays, kickoffOf } from "../../../functions/domain/time.js";
import { allMatchesWhere } from "../../football/matches/queries.js";
import { keyOf, userKeyOf } from "../../lib/queryKeys.js";

const TEAM_PAGE_SIZE = 8;
const UNFINISHED_STATUSES = STATUSES.filter((status) => status !== "finished");
// A match that never got its result must not head its team's list for ever.
const DAYS_UNFINISHED_STAYS = 90;

export function competitionDaySource(day, competitionId) {
  return allMatchesWhere(keyOf("competitionDay", day, competitionId), [
    where("day", "==", day),
    where("competitionId", "==", competitionId),
  ]);
}

export function teamsDaySources(day, userId, teamIds) {
  return chunksOf(teamIds, MAX_QUERY_VALUES).map((ids) =>
    allMatchesWhere(userKeyOf(userId, "teamsDay", day, ids), [
      where("day", "==", day),
      where("teamIds", "array-contains-any", ids),
    ]),
  );
}

/** One match of the "previous" or the "next" day that has any. */
export function neighbouringDaySource(day, direction) {
  const [comparison, order] = direction === "next" ? [">", "asc"] : ["<", "desc"];
  return {
    key: keyOf("neighbouringDay", day, direction),
    target: (db) =>
      query(
        collection(db, "matches"),
        where("day", comparison, day),
        orderBy("day", order),
        limit(1),
      ),
    keepOffline: true,
  };
}

function teamMatchesSource(key, teamId, filters, order) {
  return {
    key,
    target: (db) =>
      query(
        collection(db, "matches"),
        where("teamIds", "array-contains", teamId),
        ...filters,
        orderBy("kickoff", order),
        orderBy(documentId(), order),
      ),
    pageSize: TEAM_PAGE_SIZE,
    cursorOf: (match) => [match.kickoff, match.id],
    keepOffline: true,
  };
}

/** A team's matches that are not finished, the soonest first. */
export function teamFixturesSource(teamId, today) {
  const since = kickoffOf(addDays(today, -DAYS_UNFINISHED_STAYS), "00:00");
  const filters = [where("status", "in", UNFINISHED_STATUSES), where("kickoff", ">=", since)];
  return teamMatchesSource(keyOf("teamCalendar", teamId, "fixtures"), teamId, filters, "asc");
}

/** A team's finished matches, the latest first. */
export function teamResultsSource(teamId) {
  const filters = [where("status", "==", "finished")];
  return teamMatchesSource(keyOf("teamCalendar", teamId, "results"), teamId, filters, "desc");
}
