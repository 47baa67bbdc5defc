import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { topicsOfFollows } from "../../../functions/domain/alerts/follow.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useFirestoreQueries, useLiveQueries } from "../../hooks/useFirestoreQueries.js";
import { joinQueries } from "../../lib/joinQueries.js";
import { mergeMatches, withTeamsFirst } from "./merging.js";
import {
  liveOfCompetitionsSources,
  liveSources,
  newsKey,
  nextMatchSources,
  teamIdsIn,
} from "./queries.js";
import { useFeed } from "./useFeed.js";
import { useFeedListeners } from "./useFeedListeners.js";

// A match that stops being live has just put its result in the feed.
function useNewsOfEndedMatches(userId, liveMatches) {
  const queryClient = useQueryClient();
  const wereLive = useRef(liveMatches);

  useEffect(() => {
    const isStillLive = ({ id }) => liveMatches.some((match) => match.id === id);
    const hasOneEnded = !wereLive.current.every(isStillLive);
    wereLive.current = liveMatches;
    if (hasOneEnded) queryClient.invalidateQueries({ queryKey: newsKey(userId) });
  }, [queryClient, userId, liveMatches]);
}

/**
 * Home's live matches and the `queries` that they start from. While `mayHaveMore`, followed
 * competitions have only their first few, until `showAll` is called.
 */
function useLiveNow(userId, topics) {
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

/** What Home shows for one or more follows. `everything` is all of its queries as one. */
export function useHome(follows) {
  const { userId } = useAccount();
  const topics = topicsOfFollows(follows);
  const feed = useFeed(userId, topics);
  useFeedListeners(userId, topics);

  const { queries: liveQueries, ...liveNow } = useLiveNow(userId, topics);
  useNewsOfEndedMatches(userId, liveNow.matches);

  const isLiveKnown = !liveQueries.some(({ isLoading, isFetched }) => isLoading && !isFetched);
  const nextSources = isLiveKnown ? nextMatchSources(userId, topics, liveNow.matches) : [];
  const nextQueries = useFirestoreQueries(nextSources);
  const nextMatches = mergeMatches(nextQueries.map(({ data }) => data ?? []));

  const everything = { ...joinQueries([feed, ...liveQueries, ...nextQueries]), data: feed.data };
  return { liveNow, nextMatches, feed, everything };
}
