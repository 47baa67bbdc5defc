/** What was stored under a key, or null when there is nothing or it cannot be read. */
export async function readStoredJson(storage, key) {
  try {
    return JSON.parse(await storage.getItem(key));
  } catch {
    return null;
  }
}

export function storeJson(storage, key, value) {
  return value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value));
}
