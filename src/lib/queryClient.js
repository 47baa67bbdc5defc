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
import { isServerReachable, networkSwitchOf } from "./firestore.js";
import { isKeptOffline } from "./offlineCache.js";

// NetInfo says nothing when a dead connection comes back to life, so keep trying. Firestore paces
// its own connections and can be asked again sooner: its first try as the signal returns may fail.
function recoveryIntervalOf({ state: { error } }) {
  if (!(error instanceof Unreachable)) return false;
  return error.cause?.code === "unavailable" ? 3 * SECOND : 15 * SECOND;
}

/**
 * The options of a query that is read again every `interval`, or `onlyWhile` its data passes that
 * test. After it got no answer, it is tried again like any other.
 */
export function refetchEvery(interval, { onlyWhile = () => true } = {}) {
  return {
    refetchInterval: (query) =>
      recoveryIntervalOf(query) || (onlyWhile(query.state.data) ? interval : false),
  };
}

// A query restored from the phone learns its function only from a screen that is drawn to the end.
// One that breaks its screen would never learn it, so the options are noted as they are asked for.
class RenewableQueryCache extends QueryCache {
  lastOptions = new WeakMap();

  build(client, options, state) {
    const query = super.build(client, options, state);
    if (options.queryFn) this.lastOptions.set(query, options);
    return query;
  }
}

export function createQueryClient(logger) {
  function logQueryError(error, { queryKey }) {
    if (isFault(error)) logger.error("A query failed", error, { queryKey });
  }

  function logMutationError(error) {
    if (isFault(error)) logger.error("A mutation failed", error);
  }

  return new QueryClient({
    queryCache: new RenewableQueryCache({ onError: logQueryError }),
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

/**
 * Gets rid of any data that may have broken a screen. What is kept for use with no signal is only
 * ever replaced by the server's answer, and stays as it is when none comes.
 */
export async function renewQueries(queryClient) {
  queryClient.removeQueries({
    predicate: (query) => !isKeptOffline(query) && query.getObserversCount() === 0,
  });
  if (!onlineManager.isOnline()) return;

  const cache = queryClient.getQueryCache();
  const used = cache.findAll({
    predicate: (query) => isKeptOffline(query) && cache.lastOptions.has(query),
  });
  const reads = used.map((query) => {
    const options = { ...cache.lastOptions.get(query), staleTime: 0 };
    return options.getNextPageParam
      ? queryClient.infiniteQuery(options)
      : queryClient.query(options);
  });
  await Promise.allSettled(reads);
}

/** Tells React Query when the phone has signal and the app is in front. Returns how to stop. */
export function watchPhoneState(network, db) {
  const switchFirestore = networkSwitchOf(db);

  function setOnline(isOnline) {
    switchFirestore(isOnline);
    onlineManager.setOnline(isOnline);
  }

  // On iOS NetInfo can miss a change made in the background, and then repeats its old answer.
  async function tryNetwork() {
    if (!onlineManager.isOnline() && (await isServerReachable(db))) setOnline(true);
  }

  // NetInfo starts with null, which is not offline.
  const stopNetwork = network.addEventListener(({ isConnected }) =>
    setOnline(isConnected !== false),
  );
  const appState = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state !== "background");
    if (state === "active") tryNetwork();
  });
  return () => {
    stopNetwork();
    appState.remove();
  };
}
