import { useMutation, useQueryClient } from "@tanstack/react-query";
import { consumableOf } from "../../../functions/domain/shop/media.js";
import { useCall } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";
import { keyOf } from "../../lib/queryKeys.js";
import { ensureUserId } from "../account/ensureUser.js";
import { usePurchase } from "../billing/usePurchase.js";

async function readUnsettledProductIds(billing) {
  const transactions = await billing.getTransactions();
  return [...new Set(transactions.map(({ productId }) => productId))].filter(consumableOf);
}

/** A mutation of `{ productId, mediaIds }`. Its data is "granted", "pending" or "cancelled". */
export function useBuyMedia(matchId) {
  const { firebase, billing } = useServices();
  const call = useCall();
  const purchase = usePurchase();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn({ productId, mediaIds }) {
      await ensureUserId(firebase);
      const unsettledProductIds = await readUnsettledProductIds(billing);
      const order = { matchId, productId, mediaIds, unsettledProductIds };
      const { orderId } = await call("media.placeOrder", order);
      return purchase({ productId, orderId });
    },
    onError: () => {
      queryClient.invalidateQueries({ queryKey: keyOf("media", matchId) });
    },
  });
}
