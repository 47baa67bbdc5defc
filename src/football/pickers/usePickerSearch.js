import { useState } from "react";
import { useSettledValue } from "../../hooks/useSettledValue.js";
import { useSearch } from "../search/useSearch.js";

const MAX_RESULTS = 30;

/**
 * What a PickerSheet searches with. The query is for what is `typed` only once that `isSettled`.
 * With nothing typed it lists the first by name, unless it `waitsForText`.
 */
export function usePickerSearch(collectionName, { waitsForText = false } = {}) {
  const [typed, type] = useState("");
  const settled = useSettledValue(typed);
  const hasText = settled.trim() !== "";
  const query = useSearch(collectionName, settled, {
    maxResults: MAX_RESULTS,
    enabled: hasText || !waitsForText,
  });
  return { typed, type, query, hasText, isSettled: settled === typed };
}
