import { searchTermFor } from "../../../functions/domain/search.js";
import {
  RESULTS_OF_EACH_KIND,
  searchSource,
  suggestionsSource,
} from "../../football/search/queries.js";
import { narrowResults } from "../../football/search/useSearch.js";
import { useFirestoreQueries } from "../../hooks/useFirestoreQueries.js";
import { useSettledValue } from "../../hooks/useSettledValue.js";
import { joinQueries } from "../../lib/joinQueries.js";
import { TARGET_TYPES, TARGETS, underHeadings } from "./targets.js";

const SUGGESTION_COUNTS = { competition: 10, team: 20 };

function suggestionLists(category) {
  return Object.entries(SUGGESTION_COUNTS).map(([targetType, size]) => {
    const source = suggestionsSource(TARGETS[targetType].collectionName, category, size);
    return { targetType, size, source };
  });
}

// Narrowed to one kind, a search gives that kind the room of all three.
function searchLists(text, onlyType) {
  const targetTypes = onlyType ? [onlyType] : TARGET_TYPES;
  const size = (RESULTS_OF_EACH_KIND * TARGET_TYPES.length) / targetTypes.length;
  return targetTypes.map((targetType) => {
    const source = searchSource(TARGETS[targetType].collectionName, text, size);
    return { targetType, size, source };
  });
}

// Competitions come newest season first.
function isLatestSeason({ seriesId }, index, targets) {
  return !seriesId || targets.findIndex((other) => other.seriesId === seriesId) === index;
}

function rowsOf({ targetType }, found, text) {
  return narrowResults(TARGETS[targetType].collectionName, found, text)
    .filter(isLatestSeason)
    .map((target) => ({ id: `${targetType}:${target.id}`, targetType, target }));
}

/**
 * A query of the Follow Picker's rows: what matches the typing, or a category's suggestions.
 * `mayHaveMore` says that some list came back full.
 */
export function useCandidates({ typed, onlyType, category }) {
  const text = useSettledValue(typed);
  const isSearching = searchTermFor(text) !== null;
  const lists = isSearching ? searchLists(text, onlyType) : suggestionLists(category);
  const queries = useFirestoreQueries(lists.map(({ source }) => source));
  const candidates = joinQueries(queries, (found) =>
    underHeadings(lists.flatMap((list, index) => rowsOf(list, found[index], text))),
  );
  const mayHaveMore = lists.some(({ size }, index) => queries[index].data?.length === size);
  return { ...candidates, isSearching, mayHaveMore };
}
