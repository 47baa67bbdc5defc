import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { isEntitled } from "../../../functions/domain/shop/entitlement.js";
import { HOUR } from "../../../functions/domain/time.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useIsAppInFront, useIsOffline } from "../../hooks/useConnection.js";
import { useAppWideLiveQuery } from "../../hooks/useFirestore.js";
import { useCall } from "../../hooks/useServer.js";
import { entitlementSource } from "./queries.js";
import { EntitlementContext } from "./useEntitlement.js";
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

// Timers stop while the app is in the background, and one of more than 24 days fires at once.
function useTimeUntil(deadline) {
  const isAppInFront = useIsAppInFront();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (!deadline || now >= deadline || !isAppInFront) return undefined;
    const wait = Math.min(Math.max(deadline - Date.now(), 1), HOUR);
    const timer = setTimeout(() => setNow(Date.now()), wait);
    return () => clearTimeout(timer);
  }, [deadline, now, isAppInFront]);

  return now;
}

/** The account's Entitlement, which changes when the server writes it and when its date passes. */
function useLiveEntitlement() {
  const { userId } = useAccount();
  const query = useAppWideLiveQuery(entitlementSource(userId), { enabled: userId !== null });
  const entitlement = query.data ?? null;
  const now = useTimeUntil(entitlement?.expiresAt);
  const isSubscribed = isEntitled(entitlement, Math.max(now, query.dataUpdatedAt));
  const pendingQuery = userId !== null && query.data === undefined ? query : null;

  return useMemo(
    () => ({ isSubscribed, entitlement, pendingQuery }),
    [isSubscribed, entitlement, pendingQuery],
  );
}

export function BillingProvider({ children }) {
  const access = useLiveEntitlement();
  useForgetLockedData(access);
  useRefreshWhenOutdated(access);
  useUnfinishedPurchases();

  return <EntitlementContext value={access}>{children}</EntitlementContext>;
}
