import { useFocusEffect } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { useServices } from "../../hooks/useServices.js";
import { refreshQueries } from "../../lib/refreshQueries.js";
import { refreshAfter } from "../../lib/serverActions.js";
import { buyProduct, restorePurchases } from "./purchases.js";
import { PENDING_KEY } from "./usePendingPayments.js";
import { UNFINISHED_KEY } from "./useUnfinishedPurchases.js";

function useReadAgain() {
  const queryClient = useQueryClient();
  return function readAgain() {
    refreshAfter(queryClient, "billing.confirmPurchase");
    refreshQueries(queryClient, { queryKey: UNFINISHED_KEY });
    // Waited for, so that no screen offers again what has just been left pending.
    return refreshQueries(queryClient, { queryKey: PENDING_KEY });
  };
}

/** `purchase(choice)`, as `buyProduct` describes it. */
export function usePurchase() {
  const services = useServices();
  const readAgain = useReadAgain();
  return (choice) => buyProduct(services, choice).finally(readAgain);
}

export function useRestore() {
  const services = useServices();
  const readAgain = useReadAgain();
  const restore = useMutation({
    mutationFn: () => restorePurchases(services),
    onSettled: readAgain,
  });
  const { reset } = restore;

  // A tab stays mounted, and would show this try's error long after it stopped being true.
  useFocusEffect(useCallback(() => reset, [reset]));
  return restore;
}
