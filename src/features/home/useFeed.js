import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "../../hooks/useServices.js";
import { pageOf, readFromServer } from "../../lib/firestore.js";
import { isAboutAny, mergeFeedPages } from "./merging.js";
import { feedSources } from "./queries.js";

/**
 * A paged query of the feed of one or more topics. They are not part of its key, so the saved feed
 * stays on screen, offline too, until the one for a changed set of follows has been read.
 */
export function useFeed(userId, topics) {
  const { db } = useServices().firebase;
  const isFocused = useIsFocused();
  const sources = feedSources(userId, topics);
  const [{ key, pageSize, cursorOf, keepOffline }] = sources;
  const topicList = topics.join();

  async function readPage({ pageParam }) {
    const reads = sources.map((source) => readFromServer(pageOf(db, source, pageParam)));
    return { topicList, items: mergeFeedPages(await Promise.all(reads), pageSize) };
  }

  const feed = useInfiniteQuery({
    queryKey: key,
    queryFn: readPage,
    meta: { keepOffline },
    initialPageParam: null,
    getNextPageParam: ({ items }) => (items.length < pageSize ? null : cursorOf(items.at(-1))),
    enabled: isFocused,
  });

  const { data, error, fetchStatus, refetch } = feed;
  const isForOtherTopics = data?.pages.some((page) => page.topicList !== topicList);
  const mustReadAgain = isForOtherTopics && isFocused && fetchStatus === "idle" && !error;
  useEffect(() => {
    if (mustReadAgain) refetch();
  }, [mustReadAgain, refetch]);

  const items = data?.pages
    .flatMap((page) => page.items)
    .filter((item) => isAboutAny(item, topics));
  // Nothing left of an earlier feed does not mean that the new follows have no news.
  const isUnknown = isForOtherTopics && items.length === 0;
  return { ...feed, data: isUnknown ? undefined : items };
}
