import { useEffect, useMemo, useState } from "react";
import { isEntitled } from "../../../functions/domain/shop/entitlement.js";
import { HOUR } from "../../../functions/domain/time.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useIsAppInFront } from "../../hooks/useConnection.js";
import { useAppWideLiveQuery } from "../../hooks/useFirestore.js";
import { entitlementSource } from "./queries.js";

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
export function useLiveEntitlement() {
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
