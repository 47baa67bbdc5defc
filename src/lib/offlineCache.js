import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { DAY } from "../../functions/domain/time.js";

export const OFFLINE_CACHE_KEY = "offlineCache";

// Android's storage takes about 2 MB an entry and 6 MB in all, shared with drafts and the outbox.
export const MOST_CACHED_CHARACTERS = 1_200_000;

// Change it when the shape of a cached document changes: phones then drop what they saved.
const CACHE_FORMAT = "1";

// A refetch that failed must not cost the data that the query still holds.
function asSucceeded({ promise, ...query }) {
  const settled = { status: "success", fetchStatus: "idle", error: null, fetchFailureReason: null };
  return { ...query, state: { ...query.state, ...settled } };
}

function newestThatFit(queries) {
  const newestFirst = [...queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const kept = [];
  let room = MOST_CACHED_CHARACTERS;
  for (const query of newestFirst) {
    const size = JSON.stringify(query).length;
    if (size > room) continue;
    kept.push(query);
    room -= size;
  }
  return kept;
}

function serialize(client) {
  const queries = newestThatFit(client.clientState.queries.map(asSucceeded));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/**
 * Only queries that ask for it are saved, so locked content never reaches the phone's storage.
 * React Query drops a saved cache that it cannot read, and the app starts without it.
 */
export function offlineCacheOptions(storage) {
  return {
    persister: createAsyncStoragePersister({ storage, key: OFFLINE_CACHE_KEY, serialize }),
    buster: CACHE_FORMAT,
    maxAge: 30 * DAY,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        Boolean(meta?.keepOffline) && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}
