import { OFFLINE_CACHE_PREFIX } from "../../src/lib/offlineCache.js";

/** A phone's storage, with AsyncStorage's methods. `entries` is what it holds, `texts` at first. */
export function aStorage(texts = {}) {
  const entries = new Map(Object.entries(texts));
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    async setItem(key, value) {
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
  };
}

/** All that a storage holds of the offline cache, as one text. */
export function savedCacheOf({ entries }) {
  const keys = [...entries.keys()].filter((key) => key.startsWith(OFFLINE_CACHE_PREFIX));
  return keys.map((key) => entries.get(key)).join("\n");
}
