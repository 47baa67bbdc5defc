import { useIsRestoring } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState } from "react";
import { useServices } from "../hooks/useServices.js";
import { offlineCacheOptions } from "../lib/offlineCache.js";
import { createQueryClient, watchPhoneState } from "../lib/queryClient.js";
import { ErrorBoundary } from "./ErrorBoundary.js";

function OnceRestored({ children }) {
  return useIsRestoring() ? null : children;
}

export function QueryProvider({ children }) {
  const { storage, network, firebase } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => offlineCacheOptions(storage));
  useEffect(() => watchPhoneState(network, firebase.db), [network, firebase]);

  // Saved data of the wrong shape would break the same screen at every launch.
  function forgetSavedData() {
    queryClient.clear();
    persistOptions.persister.removeClient();
  }

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <ErrorBoundary onError={forgetSavedData}>
        <OnceRestored>{children}</OnceRestored>
      </ErrorBoundary>
    </PersistQueryClientProvider>
  );
}
