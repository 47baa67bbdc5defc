import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useLeaveOnceSubscribed } from "./useLeaveOnceSubscribed.js";
import { usePurchase, useRestore } from "./usePurchase.js";
import { useStorePlans } from "./useStorePrices.js";

export function usePaywall() {
  const plansQuery = useStorePlans();
  const purchase = useMutation({ mutationFn: usePurchase() });
  const restore = useRestore();
  const [chosenId, choose] = useState(null);
  useLeaveOnceSubscribed();

  // The teaser names the shortest plan's price, so that is the one chosen at first.
  const plans = plansQuery.isSuccess ? plansQuery.data : [];
  const plan = plans.find(({ id }) => id === chosenId) ?? plans[0];

  function subscribe() {
    restore.reset();
    purchase.mutate({ productId: plan.id });
  }

  function startRestore() {
    purchase.reset();
    restore.mutate();
  }

  return { plansQuery, plan, choose, purchase, subscribe, restore, startRestore };
}
