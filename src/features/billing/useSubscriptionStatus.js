import { SECOND } from "../../../functions/domain/time.js";
import { useNow } from "../../hooks/useNow.js";
import { subscriptionStatusOf } from "./subscriptionStatus.js";
import { useEntitlement } from "./useEntitlement.js";

export function useSubscriptionStatus() {
  return subscriptionStatusOf(useEntitlement().entitlement, useNow(30 * SECOND));
}
