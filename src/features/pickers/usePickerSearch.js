import { useState } from "react";
import { useSettledValue } from "../../hooks/useSettledValue.js";
import { useSettledSearch } from "../search/useSearch.js";

const MOST_RESULTS = 30;

/** What a PickerSheet searches with. The query is for what is `typed` only once that `isSettled`. */
export function usePickerSearch(collectionName) {
  const [typed, type] = useState("");
  const settled = useSettledValue(typed);
  const query = useSettledSearch(collectionName, settled, { mostResults: MOST_RESULTS });
  return { typed, type, query, isSettled: settled === typed };
}
