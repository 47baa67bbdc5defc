import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { SECOND } from "../../../functions/domain/time.js";
import { useToast } from "../../components/Toast.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useServices } from "../../hooks/useServices.js";
import { refetchEvery } from "../../lib/queryClient.js";
import { keyOf } from "../../lib/queryKeys.js";
import { refreshQueries } from "../../lib/refreshQueries.js";
import { refreshAfter } from "../../lib/serverActions.js";
import { confirmUnfinished } from "./purchases.js";
import { PENDING_KEY } from "./usePendingPayments.js";

const CREDITED = "Un pagamento è diventato un credito: è in «I miei acquisti».";

export const UNFINISHED_KEY = keyOf("unfinishedPurchases");

/**
 * Confirms payments that were cut off or approved later. As a query, it runs at launch, when the
 * app returns to the front and when the signal comes back.
 */
export function useUnfinishedPurchases() {
  const services = useServices();
  const queryClient = useQueryClient();
  const toast = useToast();
  const { userId } = useAccount();

  async function confirmAndTell() {
    const result = await confirmUnfinished(services, { isSignedOut: userId === null });
    if (result.isAnyGranted || result.isAnyCredited) {
      toast(result.isAnyCredited ? CREDITED : "Pagamento confermato.");
      refreshAfter(queryClient, "billing.confirmPurchase");
    }
    refreshQueries(queryClient, { queryKey: PENDING_KEY });
    return result;
  }

  useQuery({
    queryKey: [...UNFINISHED_KEY, userId],
    queryFn: confirmAndTell,
    staleTime: 0,
    ...refetchEvery(15 * SECOND, { onlyWhile: (result) => result?.isAnyWaiting }),
  });

  useEffect(() => {
    const checkAgain = () => refreshQueries(queryClient, { queryKey: UNFINISHED_KEY });
    return services.billing.onTransaction(checkAgain);
  }, [services, queryClient]);
}
