import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { addDays, kickoffOf } from "../../../functions/domain/time.js";
import { userKeyOf } from "../../lib/queryKeys.js";
import { today } from "../../utils/dates.js";

const DAYS_BACK = 14;
const DAYS_AHEAD = 7;
const MAX_LISTED = 200;

const startOfList = () => kickoffOf(addDays(today(), -DAYS_BACK), "00:00");

/**
 * Some teams' matches of the last two weeks and the next one. The key leaves the day out, so that
 * what was read on Thursday is still there offline on Sunday.
 */
export function correspondentMatchesSource(userId, teamIds) {
  return {
    key: userKeyOf(userId, "correspondentMatches", teamIds),
    target: (db) =>
      query(
        collection(db, "matches"),
        where("teamIds", "array-contains-any", teamIds),
        where("kickoff", ">=", startOfList()),
        where("kickoff", "<=", kickoffOf(addDays(today(), DAYS_AHEAD), "23:59")),
        orderBy("kickoff"),
        limit(MAX_LISTED),
      ),
    keepOffline: true,
  };
}

/** The proposals that a correspondent has sent for those matches. */
export function sentResultsSource(userId) {
  return {
    key: userKeyOf(userId, "proposals", "sent"),
    target: (db) =>
      query(
        collection(db, "proposals"),
        where("readerIds", "array-contains", userId),
        where("sentAt", ">=", startOfList()),
        orderBy("sentAt", "desc"),
        limit(MAX_LISTED),
      ),
    keepOffline: true,
  };
}
