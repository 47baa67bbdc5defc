import { useIsFocused } from "@react-navigation/native";
import { hashKey, useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { SECOND } from "../../functions/domain/time.js";
import { pageOf, readFromServer } from "../lib/firestore.js";
import { refetchEvery } from "../lib/queryClient.js";
import { refreshQueries } from "../lib/refreshQueries.js";
import { useListeners } from "./useListeners.js";
import { useServices } from "./useServices.js";

// These hooks take a source, as each feature's queries.js makes them:
// `{ key, target(db), keepOffline }`, and for a paged one `pageSize` and `cursorOf(item)`.
// Its key comes from lib/queryKeys.js.

/**
 * Options for a net under a listener: it notices a lost connection, and stands in for a listener
 * that has failed. One that has gone silent needs `useConnectionCheck`.
 */
export const SAFETY_REFETCH = refetchEvery(30 * SECOND);

function optionsOf(source) {
  return { queryKey: source.key, meta: { keepOffline: source.keepOffline } };
}

export function readOptionsOf(db, source) {
  return { ...optionsOf(source), queryFn: () => readFromServer(source.target(db)) };
}

/** What `useListeners` needs to keep a source's query up to date. */
export function watchOf(queryClient, source) {
  return {
    key: source.key,
    target: source.target,
    onData: (data) => queryClient.setQueryData(source.key, data),
    onError: () => refreshQueries(queryClient, { queryKey: source.key }),
  };
}

function useRead(source, options) {
  const { db } = useServices().firebase;
  return useQuery({ ...readOptionsOf(db, source), ...options });
}

/** Reads a source, and again when its screen comes back to the front and the data is old. */
export function useFirestoreQuery(source, { enabled = true, ...options } = {}) {
  return useRead(source, { ...options, enabled: useIsFocused() && enabled });
}

/** Keeps a source up to date for as long as the caller is mounted. It needs no screen. */
export function useAppWideLiveQuery(source, { enabled = true, ...options } = {}) {
  const queryClient = useQueryClient();
  useListeners(enabled ? [watchOf(queryClient, source)] : []);
  return useRead(source, { ...options, enabled });
}

/** Keeps a source up to date while its screen is in front. */
export function useLiveQuery(source, { enabled = true, ...options } = {}) {
  return useAppWideLiveQuery(source, { ...options, enabled: useIsFocused() && enabled });
}

const joinPages = ({ pages }) => pages.flat();

/** Reads a source a page at a time. `data` is the items of all the pages read so far. */
export function usePagedQuery(source, { enabled = true, ...options } = {}) {
  const { db } = useServices().firebase;
  return useInfiniteQuery({
    ...optionsOf(source),
    queryFn: ({ pageParam }) => readFromServer(pageOf(db, source, pageParam)),
    initialPageParam: null,
    getNextPageParam: (page) =>
      page.length < source.pageSize ? null : source.cursorOf(page.at(-1)),
    select: joinPages,
    enabled: useIsFocused() && enabled,
    ...options,
  });
}

function pageWatchOf(queryClient, source, cursor) {
  const readAgain = () => refreshQueries(queryClient, { queryKey: source.key });

  function onData(page) {
    const stored = queryClient.getQueryData(source.key);
    const index = stored?.pageParams.findIndex((other) => hashKey([other]) === hashKey([cursor]));
    if (!stored || index === -1) return;

    // The next page starts after this one's last item, so a new last item moves every later page.
    const isLastPage = index === stored.pages.length - 1;
    if (!isLastPage && page.at(-1)?.id !== stored.pages[index].at(-1).id) {
      readAgain();
      return;
    }
    const pages = stored.pages.map((other, position) => (position === index ? page : other));
    queryClient.setQueryData(source.key, { ...stored, pages });
  }

  const target = (db) => pageOf(db, source, cursor);
  return { key: [source.key, cursor], target, onData, onError: readAgain };
}

/** A paged query whose pages are kept up to date while its screen is in front. */
export function useLivePagedQuery(source, { enabled = true } = {}) {
  const queryClient = useQueryClient();
  const isWanted = useIsFocused() && enabled;
  const cursors = queryClient.getQueryData(source.key)?.pageParams ?? [null];
  useListeners(isWanted ? cursors.map((cursor) => pageWatchOf(queryClient, source, cursor)) : []);
  return usePagedQuery(source, { enabled, ...SAFETY_REFETCH });
}
