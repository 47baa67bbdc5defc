import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
} from "@tanstack/react-query";
import { AppState } from "react-native";
import { DAY, SECOND } from "../../functions/domain/time.js";
import { isFault, Unreachable } from "./errors.js";
import { networkSwitchOf } from "./firestore.js";

// NetInfo says nothing when a dead connection comes back to life, so keep trying. Firestore paces
// its own connections and can be asked again sooner: its first try as the signal returns may fail.
function recoveryIntervalOf({ state: { error } }) {
  if (!(error instanceof Unreachable)) return false;
  return error.cause?.code === "unavailable" ? 3 * SECOND : 15 * SECOND;
}

export function createQueryClient(logger) {
  function logQueryError(error, { queryKey }) {
    if (isFault(error)) logger.error("A query failed", error, { queryKey });
  }

  function logMutationError(error) {
    if (isFault(error)) logger.error("A mutation failed", error);
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: logQueryError }),
    mutationCache: new MutationCache({ onError: logMutationError }),
    defaultOptions: {
      queries: {
        staleTime: 30 * SECOND,
        gcTime: 14 * DAY,
        retry: false,
        refetchInterval: recoveryIntervalOf,
      },
      // A save made offline fails at once, and the form keeps what was typed.
      mutations: { networkMode: "always" },
    },
  });
}

/** Tells React Query when the phone has signal and the app is in front. Returns how to stop. */
export function watchPhoneState(network, db) {
  const switchFirestore = networkSwitchOf(db);
  const stopNetwork = network.addEventListener(({ isConnected }) => {
    // NetInfo starts with null, which is not offline.
    const isOnline = isConnected !== false;
    switchFirestore(isOnline);
    onlineManager.setOnline(isOnline);
  });
  const appState = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state !== "background");
  });
  return () => {
    stopNetwork();
    appState.remove();
  };
}
