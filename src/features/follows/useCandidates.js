import { HOUR, seasonOf } from "../../../functions/domain/time.js";
import { useFirestoreQueries } from "../../hooks/useFirestoreQueries.js";
import { useNow } from "../../hooks/useNow.js";
import { useSettledValue } from "../../hooks/useSettledValue.js";
import { joinQueries } from "../../lib/joinQueries.js";
import { candidateListsFor, candidateRowsOf, isSearch } from "./candidates.js";

/**
 * A query of the Follow Picker's rows: what matches the typing, or a category's suggestions.
 * `mayHaveMore` says that some list came back full.
 */
export function useCandidates({ typed, onlyType, category }) {
  const text = useSettledValue(typed);
  const season = seasonOf(useNow(HOUR));
  const lists = candidateListsFor({ typed: text, onlyType, category, season });
  const queries = useFirestoreQueries(lists.flatMap(({ sources }) => sources));
  const candidates = joinQueries(queries, (answers) => candidateRowsOf(lists, answers, text));
  const isFull = ({ targetType, maxResults }) =>
    candidates.data?.filter((row) => row.targetType === targetType).length === maxResults;
  return { ...candidates, isSearching: isSearch(text), mayHaveMore: lists.some(isFull) };
}
