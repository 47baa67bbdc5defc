import { useState } from "react";
import { useLiveQueries } from "../../hooks/useFirestoreQueries.js";
import { mergeMatches, withTeamsFirst } from "./merging.js";
import { liveOfCompetitionsSources, liveSources, teamIdsIn } from "./queries.js";

/**
 * Home's live matches and the `queries` that they start from. While `mayHaveMore`, followed
 * competitions have only their first few, until `showAll` is called.
 */
export function useLiveNow(userId, topics) {
  const [areAllWanted, setAreAllWanted] = useState(false);
  const sources = liveSources(userId, topics);
  const queries = useLiveQueries(sources);
  const isOneFull = queries.some(
    ({ data = [] }, index) => data.length === sources[index].maxMatches,
  );
  const wholeSources = areAllWanted && isOneFull ? liveOfCompetitionsSources(userId, topics) : [];
  const wholeQueries = useLiveQueries(wholeSources);
  const lists = [...wholeQueries, ...queries].map(({ data }) => data ?? []);

  return {
    queries,
    matches: withTeamsFirst(mergeMatches(lists), teamIdsIn(topics)),
    mayHaveMore: isOneFull && !areAllWanted,
    showAll: () => setAreAllWanted(true),
  };
}
