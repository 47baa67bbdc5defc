import { DAY, SECOND } from "../../functions/domain/time.js";

// Each query has a key of its own, so a goal turns into text and writes only the list that it is in.
export const OFFLINE_CACHE_PREFIX = "offlineCache:";

// Android's storage takes about 6 MB in all, shared with drafts and the outbox.
export const MAX_CACHED_CHARACTERS = 1_200_000;
const MAX_CACHED_PAGES = 5;
const PAUSE_BETWEEN_SAVES = SECOND;

// A refetch that failed must not cost the data that the query still holds.
function asSucceeded({ promise, ...query }) {
  const settled = { status: "success", fetchStatus: "idle", error: null, fetchFailureReason: null };
  return { ...query, state: { ...query.state, ...settled } };
}

// One list scrolled to its end would push all else out, and be read again whole at each launch.
function withFirstPages(query) {
  const { pages, pageParams } = query.state.data ?? {};
  if (!pageParams) return query;
  const data = {
    pages: pages.slice(0, MAX_CACHED_PAGES),
    pageParams: pageParams.slice(0, MAX_CACHED_PAGES),
  };
  return { ...query, state: { ...query.state, data } };
}

/** A query as `{ key, state, text }`: the one among the `known` entries, unless it has changed. */
function entryOf(query, known) {
  const key = OFFLINE_CACHE_PREFIX + query.queryHash;
  const entry = known.get(key);
  const isSame = (field) => entry?.state[field] === query.state[field];
  if (["data", "dataUpdatedAt", "isInvalidated"].every(isSame)) return entry;
  return { key, state: query.state, text: JSON.stringify(withFirstPages(asSucceeded(query))) };
}

/** The texts of the entries that there is room for, by key. */
function newestThatFit(entries) {
  const newestFirst = [...entries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const texts = new Map();
  let room = MAX_CACHED_CHARACTERS;
  for (const { key, text } of newestFirst) {
    if (text.length > room) continue;
    texts.set(key, text);
    room -= text.length;
  }
  return texts;
}

function parseQuery(text) {
  try {
    const query = JSON.parse(text);
    return query.state ? query : null;
  } catch {
    return null;
  }
}

function createPersister(storage) {
  let known = new Map();
  let storedTexts = new Map();

  async function readKeys() {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(OFFLINE_CACHE_PREFIX));
  }

  async function remove(keys) {
    for (const key of keys) {
      await storage.removeItem(key);
      storedTexts.delete(key);
    }
  }

  async function persistClient({ clientState }) {
    const entries = clientState.queries.map((query) => entryOf(query, known));
    known = new Map(entries.map((entry) => [entry.key, entry]));

    const texts = newestThatFit(entries);
    await remove([...storedTexts.keys()].filter((key) => !texts.has(key)));
    for (const [key, text] of texts) {
      if (storedTexts.get(key) === text) continue;
      await storage.setItem(key, text);
      storedTexts.set(key, text);
    }
  }

  async function restoreClient() {
    storedTexts = new Map(await storage.multiGet(await readKeys()));
    const queries = [];
    for (const [key, text] of storedTexts) {
      const query = parseQuery(text);
      if (!query) continue;
      queries.push(query);
      known.set(key, { key, state: query.state, text });
    }
    const timestamp = Math.max(0, ...queries.map(({ dehydratedAt }) => dehydratedAt));
    return { buster: "", timestamp, clientState: { mutations: [], queries } };
  }

  return { persistClient, restoreClient, removeClient: async () => remove(await readKeys()) };
}

/** Saves one state at a time. Those that come during the pause after it wait, and the last wins. */
function paced(save) {
  let waiting = null;
  let pause = Promise.resolve();

  async function saveWaiting() {
    const client = waiting;
    waiting = null;
    // The cache is only a copy: a full phone goes on without it, and the next save tries again.
    await save(client).catch(() => {});
  }

  return async (client) => {
    const isScheduled = waiting !== null;
    waiting = client;
    if (isScheduled) return;

    const saved = pause.then(saveWaiting);
    pause = saved.then(() => new Promise((resolve) => setTimeout(resolve, PAUSE_BETWEEN_SAVES)));
    await saved;
  };
}

/** Only queries that ask for it are saved, so locked content never reaches the phone's storage. */
export function isKeptOffline({ meta, state }) {
  return Boolean(meta?.keepOffline) && state.data !== undefined;
}

export function offlineCacheOptions(storage) {
  const persister = createPersister(storage);
  return {
    persister: { ...persister, persistClient: paced(persister.persistClient) },
    maxAge: 30 * DAY,
    dehydrateOptions: {
      shouldDehydrateQuery: isKeptOffline,
      shouldDehydrateMutation: () => false,
    },
  };
}
