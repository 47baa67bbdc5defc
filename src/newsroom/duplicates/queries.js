import { collection, limit, query, where } from "firebase/firestore";
import { sortNameOf } from "../../../functions/domain/players/player.js";
import { teamLikenessKeyOf } from "../../../functions/domain/teams/likeness.js";
import { keyOf, userKeyOf } from "../../lib/queryKeys.js";

const MAX_NAMESAKES = 30;
const MAX_REQUESTS = 30;

/** The players with just this name, whichever way round it was typed. A surname counts in its team. */
export function namesakePlayersSource({ firstName, lastName, teamId }) {
  const sortNames = [
    sortNameOf({ firstName, lastName }),
    sortNameOf({ firstName: lastName, lastName: firstName ?? "" }),
  ];
  const scope = firstName ? [] : [where("teamId", "==", teamId)];
  return {
    key: keyOf("namesakes", "players", sortNames, firstName ? null : teamId),
    target: (db) =>
      query(
        collection(db, "players"),
        where("sortName", "in", [...new Set(sortNames)]),
        ...scope,
        limit(MAX_NAMESAKES),
      ),
  };
}

/** The teams of every category that have this name, but for words such as "A.S.D.". */
export function namesakeTeamsSource(name) {
  const likenessKey = teamLikenessKeyOf(name);
  return {
    key: keyOf("namesakes", "teams", likenessKey),
    target: (db) =>
      query(
        collection(db, "teams"),
        where("likenessKeys", "array-contains", likenessKey),
        limit(MAX_NAMESAKES),
      ),
  };
}

function requestsWhere(db, fields) {
  const filters = Object.entries(fields).map(([field, value]) => where(field, "==", value));
  return query(collection(db, "recordRequests"), ...filters, limit(MAX_REQUESTS));
}

export function receivedRequestsSource(userId) {
  return {
    key: userKeyOf(userId, "recordRequests", "received"),
    target: (db) => requestsWhere(db, { ownerId: userId, isDeclined: false }),
  };
}

export function sentRequestsSource(userId, recordId) {
  return {
    key: userKeyOf(userId, "recordRequests", "sent", recordId),
    target: (db) => requestsWhere(db, { askerId: userId, recordId }),
  };
}
