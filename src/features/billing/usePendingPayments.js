import { useQuery } from "@tanstack/react-query";
import { isPlan } from "../../../functions/domain/shop/products.js";
import { SECOND } from "../../../functions/domain/time.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useServices } from "../../hooks/useServices.js";
import { refetchEvery } from "../../lib/queryClient.js";
import { keyOf } from "../../lib/queryKeys.js";
import { readPendingPayments } from "./pendingPayments.js";

export const PENDING_KEY = keyOf("pendingPayments");

// No store tells a phone that a payment was refused, so it is asked for as long as one is open.
function usePendingPayments() {
  const services = useServices();
  const { data } = useQuery({
    queryKey: PENDING_KEY,
    queryFn: () => readPendingPayments(services),
    networkMode: "always",
    ...refetchEvery(30 * SECOND, { onlyWhile: (payments) => payments?.length > 0 }),
  });
  return data ?? [];
}

/** The open payment for a subscription, as `readPendingPayments` describes one, or null. */
export function usePendingPlan() {
  const { userId } = useAccount();
  const payment = usePendingPayments().find(({ productId }) => isPlan(productId));
  // It will unlock the account that made it, so it promises nothing after signing out.
  return userId !== null && payment ? payment : null;
}

/** The open payments for photos and video. */
export function usePendingMedia() {
  return usePendingPayments().filter(({ productId }) => !isPlan(productId));
}
