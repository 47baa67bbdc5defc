import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { directoryIdOf } from "../../../functions/domain/competitions/directory.js";
import { documentSource } from "../../lib/documentSource.js";
import { keyOf } from "../../lib/queryKeys.js";

export function competitionSource(competitionId) {
  return documentSource("competitions", competitionId);
}

/** A competition with its results, for `unpackTable`. */
export function tableSource(competitionId) {
  return documentSource("tables", competitionId);
}

/** For `unpackScorers`. */
export function scorersSource(competitionId) {
  return documentSource("scorerLists", competitionId);
}

/** For `unpackBracket`. */
export function bracketSource(competitionId) {
  return documentSource("brackets", competitionId);
}

/** For `unpackSchedule`. */
export function scheduleSource(competitionId) {
  return documentSource("matchdayLists", competitionId);
}

/** A season's competitions, for `listingsIn`. Archived ones too: their tables are the archive. */
export function directorySource(season) {
  return documentSource("directories", directoryIdOf(season));
}

/** A list that holds the first ("asc") or the last ("desc") `{ season }` with a competition. */
export function firstOrLastSeasonSource(direction) {
  return {
    key: keyOf("outermostSeason", direction),
    target: (db) => query(collection(db, "seasons"), orderBy("season", direction), limit(1)),
    keepOffline: true,
  };
}

/** A team's newest competitions: enough for one season's league and cups. */
export function teamCompetitionsSource(teamId) {
  return {
    key: keyOf("teamCompetitions", teamId),
    target: (db) =>
      query(
        collection(db, "competitions"),
        where("teamIds", "array-contains", teamId),
        orderBy("season", "desc"),
        limit(3),
      ),
    keepOffline: true,
  };
}
