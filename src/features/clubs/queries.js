import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { daysAround } from "../../../functions/domain/match/weekend.js";
import { kickoffOf } from "../../../functions/domain/time.js";
import { keyOf } from "../../lib/queryKeys.js";

const MAX_MATCHES = 100;

/** The matches of a club's teams in the week around a Saturday, by kick-off. */
export function clubMatchesSource(teamIds, saturday) {
  const { firstDay, lastDay } = daysAround(saturday);
  return {
    key: keyOf("clubMatches", teamIds, saturday),
    target: (db) =>
      query(
        collection(db, "matches"),
        where("teamIds", "array-contains-any", teamIds),
        where("kickoff", ">=", kickoffOf(firstDay, "00:00")),
        where("kickoff", "<=", kickoffOf(lastDay, "23:59")),
        orderBy("kickoff"),
        limit(MAX_MATCHES),
      ),
    keepOffline: true,
  };
}
