import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { teamIdsIn, topicsOfFollows } from "../../../functions/domain/alerts/follow.js";
import { isCalledOff } from "../../../functions/domain/match/resultEntry.js";
import { useConnectionCheck } from "../../football/matches/useConnectionCheck.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useLiveQueries } from "../../hooks/useFirestoreQueries.js";
import { useToday } from "../../hooks/useNow.js";
import { joinQueries } from "../../lib/joinQueries.js";
import { refreshQueries } from "../../lib/refreshQueries.js";
import { mergeMatches, withTeamsFirst } from "./merging.js";
import {
  liveOfCompetitionsSources,
  liveSources,
  newsKey,
  nextMatchSources,
  unsettledSources,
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
    if (hasOneEnded) refreshQueries(queryClient, { queryKey: newsKey(userId) });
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
  const lists = [...queries, ...wholeQueries].map(({ data }) => data ?? []);

  return {
    queries,
    matches: withTeamsFirst(mergeMatches(lists), teamIdsIn(topics)),
    mayHaveMore: isOneFull && !areAllWanted,
    showAll: () => setAreAllWanted(true),
  };
}

/** The matches from today on, the earlier ones that are still `pending`, and their `queries`. */
function useAgenda(userId, topics, liveMatches) {
  const today = useToday();
  const nextQueries = useLiveQueries(nextMatchSources(userId, topics, liveMatches));
  const unsettledQueries = useLiveQueries(unsettledSources(userId, topics));
  const matchesOf = (queries) => queries.flatMap(({ data }) => data ?? []);
  const unsettled = matchesOf(unsettledQueries).filter((match) => !isCalledOff(match));
  const isLive = ({ id }) => liveMatches.some((match) => match.id === id);
  const matches = mergeMatches([matchesOf(nextQueries), unsettled]).filter(
    (match) => !isLive(match),
  );

  return {
    queries: [...nextQueries, ...unsettledQueries],
    next: matches.filter(({ day }) => day >= today),
    pending: matches.filter(({ day }) => day < today).reverse(),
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
  const agenda = useAgenda(userId, isLiveKnown ? topics : [], liveNow.matches);

  const connectionError = useConnectionCheck(liveNow.matches);
  const joined = joinQueries([feed, ...liveQueries, ...agenda.queries]);
  const everything = { ...joined, data: feed.data, error: joined.error ?? connectionError };
  return { liveNow, agenda, feed, everything };
}
