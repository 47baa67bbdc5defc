import { useIsRestoring } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState } from "react";
import { useServices } from "../hooks/useServices.js";
import { offlineCacheOptions } from "../lib/offlineCache.js";
import { createQueryClient, watchPhoneState } from "../lib/queryClient.js";

function OnceRestored({ children }) {
  return useIsRestoring() ? null : children;
}

export function QueryProvider({ children }) {
  const { storage, network, firebase, logger } = useServices();
  const [queryClient] = useState(() => createQueryClient(logger));
  const [persistOptions] = useState(() => offlineCacheOptions(storage));
  useEffect(() => watchPhoneState(network, firebase.db), [network, firebase]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <OnceRestored>{children}</OnceRestored>
    </PersistQueryClientProvider>
  );
}
