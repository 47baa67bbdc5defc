import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { matchEventsSource, matchSource } from "./queries.js";

function itemsOf(data) {
  const items = data?.pages?.flat() ?? data;
  return Array.isArray(items) ? items : [];
}

function newestListedCopy(queryClient, matchId) {
  const isTheMatch = (item) => item?.id === matchId && "homeTeam" in item;
  return queryClient
    .getQueryCache()
    .findAll({ predicate: ({ meta }) => meta?.keepOffline })
    .map(({ state }) => ({ match: itemsOf(state.data).find(isTheMatch), at: state.dataUpdatedAt }))
    .filter(({ match }) => match)
    .sort((first, second) => second.at - first.at)[0];
}

/** It starts from the copy in a list already read, so a match opens at once, and offline too. */
export function useMatch(matchId) {
  const queryClient = useQueryClient();
  const copy = useMemo(() => newestListedCopy(queryClient, matchId), [queryClient, matchId]);

  // `initialData` does nothing for a match that was opened before the list was read.
  useEffect(() => {
    const { key } = matchSource(matchId);
    if (copy && copy.at > queryClient.getQueryState(key)?.dataUpdatedAt) {
      queryClient.setQueryData(key, copy.match, { updatedAt: copy.at });
    }
  }, [queryClient, matchId, copy]);

  return useLiveQuery(matchSource(matchId), {
    initialData: copy?.match,
    initialDataUpdatedAt: copy?.at,
  });
}

export function useMatchEvents(match) {
  return useLiveQuery(matchEventsSource(match.id), { enabled: match.homeScore !== null });
}
