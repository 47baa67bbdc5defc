import { useIsRestoring } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState } from "react";
import { useServices } from "../hooks/useServices.js";
import { offlineCacheOptions } from "./offlineCache.js";
import { createQueryClient, followPhoneState } from "./queryClient.js";

function OnceRestored({ children }) {
  return useIsRestoring() ? null : children;
}

export function QueryProvider({ children }) {
  const { storage, network } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => offlineCacheOptions(storage));
  useEffect(() => followPhoneState(network), [network]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <OnceRestored>{children}</OnceRestored>
    </PersistQueryClientProvider>
  );
}
