import { useIsFocused } from "@react-navigation/native";
import { useQueries, useQueryClient } from "@tanstack/react-query";
import { readOptionsOf, watchOf } from "./useFirestore.js";
import { useListeners } from "./useListeners.js";
import { useServices } from "./useServices.js";

/** Like `useFirestoreQuery`, for a list of sources whose length may change. */
export function useFirestoreQueries(sources, options) {
  const { db } = useServices().firebase;
  const enabled = useIsFocused();
  const queries = sources.map((source) => ({ ...readOptionsOf(db, source), ...options, enabled }));
  return useQueries({ queries });
}

/** Like `useLiveQuery`, for a list of sources whose length may change. */
export function useLiveQueries(sources, options) {
  const queryClient = useQueryClient();
  useListeners(useIsFocused() ? sources.map((source) => watchOf(queryClient, source)) : []);
  return useFirestoreQueries(sources, options);
}
