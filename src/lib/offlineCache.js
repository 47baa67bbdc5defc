import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { DAY } from "../../functions/domain/time.js";

export const OFFLINE_CACHE_KEY = "offlineCache";

// Android's storage takes about 2 MB an entry and 6 MB in all, shared with drafts and the outbox.
export const MAX_CACHED_CHARACTERS = 1_200_000;
const MAX_CACHED_PAGES = 5;

// Changing it makes phones drop what they saved. That is for a new shape that no migration can give.
const CACHE_FORMAT = "1";

// A refetch that failed must not cost the data that the query still holds.
function asSucceeded({ promise, ...query }) {
  const settled = { status: "success", fetchStatus: "idle", error: null, fetchFailureReason: null };
  return { ...query, state: { ...query.state, ...settled } };
}

// One Sunday scrolled to its end would push all else out, and be read again whole at each launch.
function withFirstPages(query) {
  const { pages, pageParams } = query.state.data ?? {};
  if (!pageParams) return query;
  const data = {
    pages: pages.slice(0, MAX_CACHED_PAGES),
    pageParams: pageParams.slice(0, MAX_CACHED_PAGES),
  };
  return { ...query, state: { ...query.state, data } };
}

function newestThatFit(queries, room) {
  const newestFirst = [...queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const kept = [];
  let taken = 0;
  for (const query of newestFirst) {
    const sizeWithComma = JSON.stringify(query).length + 1;
    if (taken + sizeWithComma > room) continue;
    kept.push(query);
    taken += sizeWithComma;
  }
  return kept;
}

function serialize(client) {
  const holding = (queries) =>
    JSON.stringify({ ...client, clientState: { mutations: [], queries } });
  const queries = client.clientState.queries.map(asSucceeded).map(withFirstPages);
  return holding(newestThatFit(queries, MAX_CACHED_CHARACTERS - holding([]).length));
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
