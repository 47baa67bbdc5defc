import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useToast } from "../../components/Toast.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useServices } from "../../hooks/useServices.js";
import { useEntitlement } from "./useEntitlement.js";
import { usePurchase, useRestore } from "./usePurchase.js";
import { useStorePlans } from "./useStorePrices.js";

const REGISTRATION_OFFER = {
  title: "Vuoi creare un account?",
  message: "Con un account ritrovi l'abbonamento e i tuoi acquisti su ogni telefono.",
  confirmLabel: "Crea un account",
  cancelLabel: "Non ora",
};

/** Closes the Paywall once the server grants access: by a purchase, a restore or a sign-in. */
function useLeaveOnceSubscribed() {
  const navigation = useNavigation();
  const toast = useToast();
  const { dialogs } = useServices();
  const { isGuest } = useAccount();
  const { isSubscribed } = useEntitlement();
  const isDone = useIsFocused() && isSubscribed;

  const leave = useEffectEvent(async () => {
    navigation.goBack();
    toast("Abbonamento attivo. Buona lettura!");
    if (isGuest && (await dialogs.confirm(REGISTRATION_OFFER))) navigation.navigate("Register");
  });

  useEffect(() => {
    if (isDone) leave();
  }, [isDone]);
}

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
