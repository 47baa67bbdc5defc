import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { topicsOfFollows } from "../../../functions/domain/alerts/follow.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useFirestoreQueries } from "../../hooks/useFirestoreQueries.js";
import { joinQueries } from "../../lib/joinQueries.js";
import { mergeMatches } from "./merging.js";
import { newsKey, nextMatchSources } from "./queries.js";
import { useFeed } from "./useFeed.js";
import { useFeedListeners } from "./useFeedListeners.js";
import { useLiveNow } from "./useLiveNow.js";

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
