import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { chunksOf, MAX_QUERY_VALUES } from "../../../functions/domain/chunks.js";
import { allMatchesWhere } from "../../football/matches/queries.js";
import { keyOf, userKeyOf } from "../../lib/queryKeys.js";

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
