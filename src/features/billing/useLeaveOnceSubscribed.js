import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useToast } from "../../components/Toast.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useServices } from "../../hooks/useServices.js";
import { useEntitlement } from "./useEntitlement.js";

const REGISTRATION_OFFER = {
  title: "Vuoi creare un account?",
  message: "Con un account ritrovi l'abbonamento e i tuoi acquisti su ogni telefono.",
  confirmLabel: "Crea un account",
  cancelLabel: "Non ora",
};

/** Closes the Paywall once the server grants access: by a purchase, a restore or a sign-in. */
export function useLeaveOnceSubscribed() {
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
