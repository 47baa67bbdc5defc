import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { searchTermOf, searchWordsFor } from "../../../functions/domain/search.js";
import { readingsOf } from "../../../functions/domain/teams/categories.js";
import { firstYearOf, seasonStartingIn } from "../../../functions/domain/time.js";
import { keyOf } from "../../lib/queryKeys.js";
import { directorySource } from "../competitions/queries.js";

const MAX_WHOLE_NAMES = 5;

function listOf(collectionName, filters, maxResults) {
  const newestFirst = collectionName === "competitions" ? [orderBy("season", "desc")] : [];
  return (db) =>
    query(
      collection(db, collectionName),
      ...filters,
      where("archived", "==", false),
      ...newestFirst,
      orderBy("sortName"),
      limit(maxResults),
    );
}

/** The filters that ask for every typed word. A query with them takes no order but that of ids. */
export function wordFiltersFor(typed) {
  return searchWordsFor(typed).map((word) => where(`searchWords.${word}`, "==", true));
}

// A hidden player has nothing to be found by, so only this list has to leave them out.
function firstByNameSource(collectionName, maxResults) {
  const filters = collectionName === "players" ? [where("hidden", "==", false)] : [];
  return {
    key: keyOf("search", collectionName, "first", maxResults),
    target: listOf(collectionName, filters, maxResults),
  };
}

/** The documents whose whole name is what was typed. */
export function wholeNameSource(collectionName, typed, maxResults = MAX_WHOLE_NAMES) {
  const term = searchTermOf(typed);
  return {
    key: keyOf("search", collectionName, "name", term, maxResults),
    target: listOf(collectionName, [where("searchTerms", "array-contains", term)], maxResults),
    isWholeName: true,
  };
}

function everyWordSource(collectionName, typed, maxResults) {
  const constraints = [...wordFiltersFor(typed), where("archived", "==", false), limit(maxResults)];
  return {
    key: keyOf("search", collectionName, "words", searchWordsFor(typed), maxResults),
    target: (db) => query(collection(db, collectionName), ...constraints),
  };
}

function recentDirectorySources(season) {
  return [1, 0, -1].map((years) => directorySource(seasonStartingIn(firstYearOf(season) + years)));
}

/**
 * What to read for the "competitions", "grounds", "clubs", "teams" or "players" that match what was
 * typed and are not archived; with nothing typed, the first by name. `resultsOf` makes one list of it.
 */
export function searchSources(collectionName, { typed, season, maxResults }) {
  if (searchWordsFor(typed).length === 0) return [firstByNameSource(collectionName, maxResults)];

  // Old seasons would crowd a list that has no order, so the phone looks through the recent ones.
  if (collectionName === "competitions") {
    return [wholeNameSource(collectionName, typed), ...recentDirectorySources(season)];
  }
  const readings = collectionName === "teams" ? readingsOf(typed, season) : [typed];
  return readings.flatMap((reading) => [
    wholeNameSource(collectionName, reading, maxResults),
    everyWordSource(collectionName, reading, maxResults),
  ]);
}

/** What holds the first "competitions" or "teams" of a category, and maybe those of others. */
export function suggestionSources(collectionName, { category, season, maxResults }) {
  if (collectionName === "competitions") return recentDirectorySources(season);
  return [
    {
      key: keyOf("suggestions", collectionName, category, maxResults),
      target: listOf(collectionName, [where("category", "==", category)], maxResults),
    },
  ];
}
