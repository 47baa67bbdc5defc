import { useIsFocused } from "@react-navigation/native";
import { hashKey, useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { listenToServer, pageOf, readFromServer } from "../lib/firestore.js";
import { useIsAppInFront, useIsOffline } from "./useConnection.js";
import { useServices } from "./useServices.js";

// These hooks take a source, as each feature's queries.js makes them:
// `{ key, target(db), keepOffline }`, and for a paged one `pageSize` and `cursorOf(item)`.
// The key of what belongs to one account starts with "user" and that account's id.

function optionsOf(source) {
  return { queryKey: source.key, meta: { keepOffline: source.keepOffline } };
}

function useRead(source, options) {
  const { db } = useServices().firebase;
  const queryFn = () => readFromServer(source.target(db));
  return useQuery({ ...optionsOf(source), queryFn, ...options });
}

// Each reconnection bills a listener's whole query, so none is held while nobody is looking.
function useListener(source, isWanted) {
  const { db } = useServices().firebase;
  const queryClient = useQueryClient();
  const isAppInFront = useIsAppInFront();
  const isListening = !useIsOffline() && isAppInFront && isWanted;
  const keyHash = hashKey(source.key);

  const listen = useEffectEvent(() => {
    const queryKey = source.key;
    return listenToServer(
      source.target(db),
      (data) => queryClient.setQueryData(queryKey, data),
      () => queryClient.invalidateQueries({ queryKey }),
    );
  });
  useEffect(() => (isListening ? listen() : undefined), [isListening, keyHash]);
}

/** Reads a source, and again when its screen comes back to the front and the data is old. */
export function useFirestoreQuery(source, { enabled = true, ...options } = {}) {
  return useRead(source, { ...options, enabled: useIsFocused() && enabled });
}

/** Keeps a source up to date for as long as the caller is mounted. It needs no screen. */
export function useAppWideLiveQuery(source, { enabled = true, ...options } = {}) {
  useListener(source, enabled);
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
