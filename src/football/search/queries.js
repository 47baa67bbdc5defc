import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { searchTermFor } from "../../../functions/domain/search.js";
import { keyOf } from "../../lib/queryKeys.js";

export const RESULTS_OF_EACH_KIND = 10;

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

// A hidden player has no search terms, so only a list with no term has to leave them out.
function filtersFor(collectionName, term) {
  if (term) return [where("searchTerms", "array-contains", term)];
  return collectionName === "players" ? [where("hidden", "==", false)] : [];
}

/**
 * The "competitions", "teams" or "players" that are not archived and may match what was typed.
 * With nothing typed, the first ones by name.
 */
export function searchSource(collectionName, typed, maxResults = RESULTS_OF_EACH_KIND) {
  const term = searchTermFor(typed);
  return {
    key: keyOf("search", collectionName, term, maxResults),
    target: listOf(collectionName, filtersFor(collectionName, term), maxResults),
  };
}

/** The first "competitions" or "teams" of a category. */
export function suggestionsSource(collectionName, category, maxResults) {
  return {
    key: keyOf("suggestions", collectionName, category, maxResults),
    target: listOf(collectionName, [where("category", "==", category)], maxResults),
  };
}
