import { createContext, useContext } from "react";

export const EntitlementContext = createContext(null);

/**
 * `{ isSubscribed, entitlement, pendingQuery }`. `pendingQuery` is the read of the Entitlement
 * for as long as it has no answer, and null after.
 */
export function useEntitlement() {
  return useContext(EntitlementContext);
}
