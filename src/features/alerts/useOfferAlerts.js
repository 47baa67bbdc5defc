import { useNavigation } from "@react-navigation/native";
import { useServices } from "../../hooks/useServices.js";
import { readStoredJson, storeJson } from "../../lib/storedJson.js";

const OFFERED_KEY = "alertsOffered";

/** Gives the function to call after a follow. It explains alerts once, before the phone asks. */
export function useOfferAlerts() {
  const navigation = useNavigation();
  const { push, storage } = useServices();

  return async function offerAlerts() {
    if (await readStoredJson(storage, OFFERED_KEY)) return;
    if ((await push.getPermission()) !== "undetermined") return;
    await storeJson(storage, OFFERED_KEY, true);
    navigation.navigate("AlertsIntro");
  };
}
