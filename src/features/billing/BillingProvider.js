import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useIsOffline } from "../../hooks/useConnection.js";
import { useCall } from "../../hooks/useServer.js";
import { EntitlementContext } from "./useEntitlement.js";
import { useLiveEntitlement } from "./useLiveEntitlement.js";
import { isLockedQuery } from "./useLockedQuery.js";
import { useUnfinishedPurchases } from "./useUnfinishedPurchases.js";

function useForgetLockedData({ isSubscribed }) {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!isSubscribed) queryClient.removeQueries({ predicate: isLockedQuery });
  }, [queryClient, isSubscribed]);
}

// The stored Entitlement is out of date once its date passes, or once the server refuses what it
// should unlock. The server then asks the store, and its answer arrives through the listener.
function useRefreshWhenOutdated({ isSubscribed, entitlement }) {
  const call = useCall();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const hasLapsed = Boolean(entitlement?.active) && !isSubscribed;

  // If this fails, the server's hourly check does the same.
  const refresh = useEffectEvent(() => call("billing.refreshEntitlement").catch(() => {}));

  useEffect(() => {
    if (hasLapsed && !isOffline) refresh();
  }, [hasLapsed, isOffline]);

  useEffect(() => {
    return queryClient.getQueryCache().subscribe(({ query, action }) => {
      if (isLockedQuery(query) && action?.error?.code === "permission-denied") refresh();
    });
  }, [queryClient]);
}

export function BillingProvider({ children }) {
  const access = useLiveEntitlement();
  useForgetLockedData(access);
  useRefreshWhenOutdated(access);
  useUnfinishedPurchases();

  return <EntitlementContext value={access}>{children}</EntitlementContext>;
}
