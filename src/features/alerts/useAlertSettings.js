import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "../../hooks/useServices.js";
import { keyOf } from "../../lib/queryKeys.js";
import { refreshQueries } from "../../lib/refreshQueries.js";
import { readStoredJson, storeJson } from "../../lib/storedJson.js";

const MUTED_KEY = "alertsMuted";
const queryKey = keyOf("alertSettings");

/**
 * This phone's `{ permission, isOn }`, or undefined until it is known. It is read again whenever
 * the app comes to the front, since the reader may be back from the phone's settings.
 */
export function useAlertSettings() {
  const { push, storage } = useServices();

  async function queryFn() {
    const permission = await push.getPermission();
    const isMuted = await readStoredJson(storage, MUTED_KEY);
    return { permission, isOn: permission === "granted" && !isMuted };
  }

  return useQuery({ queryKey, queryFn, networkMode: "always", staleTime: 0 }).data;
}

function useSettingsChange(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSettled: () => refreshQueries(queryClient, { queryKey }) });
}

export function useAskPermission() {
  const { push } = useServices();
  return useSettingsChange(() => push.requestPermission());
}

export function useOpenPhoneSettings() {
  const { push } = useServices();
  return useSettingsChange(() => push.openSettings());
}

/** A mutation that takes whether this phone is to get alerts. */
export function useToggleAlerts() {
  const { storage } = useServices();
  return useSettingsChange((isOn) => storeJson(storage, MUTED_KEY, !isOn));
}
