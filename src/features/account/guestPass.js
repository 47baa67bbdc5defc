import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useIsAppInFront, useIsOffline } from "../../hooks/useConnection.js";
import { useServices } from "../../hooks/useServices.js";
import { callServer } from "../../lib/callServer.js";
import { refreshAfter } from "../../lib/serverActions.js";
import { readStoredJson, storeJson } from "../../lib/storedJson.js";

const PASS_KEY = "guestPass";

/** Before a guest signs in as `email`, keeps the proof with which that account can adopt them. */
export async function keepGuestPass({ firebase, storage }, email) {
  const pass = await callServer(firebase, "accounts.issueGuestPass");
  await storeJson(storage, PASS_KEY, { pass, email: email.toLowerCase() });
}

async function redeemGuestPass({ firebase, storage }, email) {
  const kept = await readStoredJson(storage, PASS_KEY);
  if (kept?.email !== email.toLowerCase()) return false;
  try {
    await callServer(firebase, "accounts.adoptGuest", kept.pass);
  } catch (error) {
    // A pass that is refused has been used already. After any other failure it is tried again.
    if (error.code !== "permission-denied") return false;
  }
  await storeJson(storage, PASS_KEY, null);
  return true;
}

/** Brings along what the reader followed and bought as a guest, now or when there is signal. */
export function useGuestAdoption({ email }) {
  const services = useServices();
  const queryClient = useQueryClient();
  const isAppInFront = useIsAppInFront();
  const canCall = !useIsOffline() && isAppInFront;

  useEffect(() => {
    if (!email || !canCall) return;
    redeemGuestPass(services, email).then(
      (isAdopted) => isAdopted && refreshAfter(queryClient, "accounts.adoptGuest"),
    );
  }, [services, queryClient, email, canCall]);
}
