import { collection, doc, documentId, limit, orderBy, query, where } from "firebase/firestore";
import { keyOf } from "../../lib/queryKeys.js";

const PAGE_SIZE = 40;

/** A day's matches by competition, matchday and kick-off; one competition's, if it is given. */
export function calendarDaySource(day, competitionId = null) {
  const narrowing = competitionId
    ? [where("competitionId", "==", competitionId)]
    : [orderBy("competition.listOrder")];
  return {
    key: keyOf("calendarDay", day, competitionId),
    target: (db) =>
      query(
        collection(db, "matches"),
        where("day", "==", day),
        ...narrowing,
        orderBy("matchday"),
        orderBy("kickoff"),
        orderBy(documentId()),
      ),
    keepOffline: true,
    pageSize: PAGE_SIZE,
    cursorOf: ({ competition, matchday, kickoff, id }) =>
      competitionId ? [matchday, kickoff, id] : [competition.listOrder, matchday, kickoff, id],
  };
}

/** `{ matches }`, which holds each match's day by its id; null for a week that never had any. */
export function calendarWeekSource(monday) {
  return {
    key: keyOf("calendarWeek", monday),
    target: (db) => doc(db, "calendarWeeks", monday),
    keepOffline: true,
  };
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
