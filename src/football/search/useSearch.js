import { HOUR, seasonOf } from "../../../functions/domain/time.js";
import { useFirestoreQueries } from "../../hooks/useFirestoreQueries.js";
import { useNow } from "../../hooks/useNow.js";
import { joinQueries } from "../../lib/joinQueries.js";
import { searchSources } from "./queries.js";
import { resultsOf } from "./results.js";

/** A query of the public documents that match `typed`, which should be a settled value. */
export function useSearch(collectionName, typed, { maxResults = 10, enabled = true } = {}) {
  const season = seasonOf(useNow(HOUR));
  const sources = enabled ? searchSources(collectionName, { typed, season, maxResults }) : [];
  return joinQueries(useFirestoreQueries(sources), (answers) => resultsOf(answers, typed));
}
