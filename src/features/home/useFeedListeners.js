import { useIsFocused } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useListeners } from "../../hooks/useListeners.js";
import { pageOf } from "../../lib/firestore.js";
import { refreshQueries } from "../../lib/refreshQueries.js";
import { changesFirstPage } from "./merging.js";
import { feedSources } from "./queries.js";

/**
 * Reads the feed again when its first page changes. Most matches are never live, and a phone may
 * get no alerts, so nothing else would bring their result to a Home that stays open.
 */
export function useFeedListeners(userId, topics) {
  const queryClient = useQueryClient();

  function watchOf(source) {
    const readAgain = () => refreshQueries(queryClient, { queryKey: source.key });

    function onData(items) {
      const firstPage = queryClient.getQueryData(source.key)?.pages[0].items;
      if (firstPage && changesFirstPage(firstPage, source, items)) readAgain();
    }

    const target = (db) => pageOf(db, source, null);
    return {
      key: [source.key, source.topics, source.pageSize],
      target,
      onData,
      onError: readAgain,
    };
  }

  useListeners(useIsFocused() ? feedSources(userId, topics).map(watchOf) : []);
}
