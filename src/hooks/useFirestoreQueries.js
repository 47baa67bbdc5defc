import { useIsFocused } from "@react-navigation/native";
import { useQueries, useQueryClient } from "@tanstack/react-query";
import { readFromServer } from "../lib/firestore.js";
import { useListeners } from "./useListeners.js";
import { useServices } from "./useServices.js";

/** Like `useFirestoreQuery`, for a list of sources whose length may change. */
export function useFirestoreQueries(sources) {
  const { db } = useServices().firebase;
  const enabled = useIsFocused();
  return useQueries({
    queries: sources.map(({ key, target, keepOffline }) => ({
      queryKey: key,
      queryFn: () => readFromServer(target(db)),
      meta: { keepOffline },
      enabled,
    })),
  });
}

/** Like `useLiveQuery`, for a list of sources whose length may change. */
export function useLiveQueries(sources) {
  const queryClient = useQueryClient();
  const watches = sources.map(({ key, target }) => ({
    key,
    target,
    onData: (data) => queryClient.setQueryData(key, data),
    onError: () => queryClient.invalidateQueries({ queryKey: key }),
  }));
  useListeners(useIsFocused() ? watches : []);
  return useFirestoreQueries(sources);
}
