import { EntitlementContext } from "./useEntitlement.js";
import { useLiveEntitlement } from "./useLiveEntitlement.js";

export function BillingProvider({ children }) {
  return <EntitlementContext value={useLiveEntitlement()}>{children}</EntitlementContext>;
}
