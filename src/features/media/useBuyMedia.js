import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useCall } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";
import { keyOf } from "../../lib/queryKeys.js";
import { refreshQueries } from "../../lib/refreshQueries.js";
import { ensureUserId } from "../account/ensureUser.js";
import { usePurchase } from "../billing/usePurchase.js";

/**
 * A mutation of `{ productId, mediaIds, creditId }`, which pays the store unless it has a credit.
 * Its data is one of the outcomes of `buyProduct`.
 */
export function useBuyMedia(matchId) {
  const { firebase } = useServices();
  const call = useCall();
  const purchase = usePurchase();
  const queryClient = useQueryClient();

  async function spendCredit({ creditId, mediaIds }) {
    await call("media.spendCredit", { creditId, matchId, mediaIds });
    return "granted";
  }

  async function pay({ productId, mediaIds }) {
    await ensureUserId(firebase);
    const order = { matchId, productId, mediaIds };
    const { orderId } = await call("media.placeOrder", order);
    return purchase({ ...order, orderId });
  }

  return useMutation({
    mutationFn: (choice) => (choice.creditId ? spendCredit(choice) : pay(choice)),
    onSettled(outcome, error) {
      const mayBeOffSale = error || outcome === "credited";
      if (mayBeOffSale) refreshQueries(queryClient, { queryKey: keyOf("media", matchId) });
    },
  });
}
