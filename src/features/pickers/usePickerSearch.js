import { useState } from "react";
import { useSearch } from "../search/useSearch.js";

const MOST_RESULTS = 30;

export function usePickerSearch(collectionName) {
  const [typed, type] = useState("");
  const query = useSearch(collectionName, typed, { mostResults: MOST_RESULTS });
  return { typed, type, query };
}
