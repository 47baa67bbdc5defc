import { useQueryClient } from "@tanstack/react-query";
import { useServices } from "../../hooks/useServices.js";
import { callServer } from "../../lib/callServer.js";
import { ensureUserId } from "../account/ensureUser.js";
import { confirmTransaction } from "./confirmTransaction.js";
import { askStore } from "./storeErrors.js";

/** `purchase({ productId, orderId })` resolves to "granted", "pending" or "cancelled". */
export function usePurchase() {
  const services = useServices();
  const queryClient = useQueryClient();
  const { firebase, billing } = services;

  return async function purchase({ productId, orderId = null }) {
    await ensureUserId(firebase);
    const checkout = await callServer(firebase, "billing.openCheckout", { productId, orderId });
    const { status, transaction } = await askStore(billing.purchase(productId, checkout));
    if (status !== "purchased") return status;

    const outcome = await confirmTransaction(services, transaction);
    queryClient.invalidateQueries({ queryKey: ["user"] });
    return outcome;
  };
}
