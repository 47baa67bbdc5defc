import { searchWordsFor } from "../../../functions/domain/search.js";
import { searchSources, suggestionSources } from "../../football/search/queries.js";
import { resultsOf } from "../../football/search/results.js";
import { TARGETS, underHeadings } from "./targets.js";

const SUGGESTION_COUNTS = { competition: 10, team: 20 };
const RESULT_COUNTS = { competition: 8, club: 3, team: 8, player: 8 };
const RESULTS_OF_ONE_KIND = 30;

export function isSearch(typed) {
  return searchWordsFor(typed).length > 0;
}

/** What the Follow Picker reads, as `{ targetType, maxResults, sources, category }` for each kind. */
export function candidateListsFor({ typed, onlyType, category, season }) {
  const resultCounts = onlyType ? { [onlyType]: RESULTS_OF_ONE_KIND } : RESULT_COUNTS;
  const counts = isSearch(typed) ? resultCounts : SUGGESTION_COUNTS;
  return Object.entries(counts).map(([targetType, maxResults]) => {
    const { collectionName } = TARGETS[targetType];
    const sources = isSearch(typed)
      ? searchSources(collectionName, { typed, season, maxResults })
      : suggestionSources(collectionName, { category, season, maxResults });
    return { targetType, maxResults, sources, category: isSearch(typed) ? null : category };
  });
}

// Competitions come newest season first.
function isLatestSeason({ seriesId }, index, targets) {
  return !seriesId || targets.findIndex((other) => other.seriesId === seriesId) === index;
}

/**
 * The rows of those lists. `answers` has the data of each of their sources, in the same order. A
 * kind in which a whole name was found comes first: the team Roma before the gironi of Roma.
 */
export function candidateRowsOf(lists, answers, typed) {
  const unused = [...answers];
  const groups = lists.map(({ targetType, maxResults, sources, category }) => {
    const own = unused.splice(0, sources.length);
    const rows = resultsOf(own, typed)
      .filter((target) => !category || target.category === category)
      .filter(isLatestSeason)
      .slice(0, maxResults)
      .map((target) => ({ id: `${targetType}:${target.id}`, targetType, target }));
    const isExact = sources.some(({ isWholeName }, index) => isWholeName && own[index].length > 0);
    return { isExact, rows: underHeadings(rows) };
  });
  return groups.sort((first, second) => second.isExact - first.isExact).flatMap(({ rows }) => rows);
}
