/** A phone's storage, with AsyncStorage's methods. `entries` is what it holds, `texts` at first. */
export function aStorage(texts = {}) {
  const entries = new Map(Object.entries(texts));
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    async setItem(key, value) {
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
  };
}
