import { useEffect, useState } from "react";
import { readStoredJson, storeJson } from "../lib/storedJson.js";
import { useAccount } from "./useAccount.js";
import { useServices } from "./useServices.js";

const prefixOf = (userId, name) => `unsaved:${userId}:${name}:`;

async function readKept(storage, key, schema) {
  return schema.safeParse(await readStoredJson(storage, key)).data ?? null;
}

/** Everything of one kind that an account has left on this phone, as `{ id, value }`. */
export async function readAllKept(storage, userId, { name, schema }) {
  const prefix = prefixOf(userId, name);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const kept = [];
  for (const key of keys) {
    const value = await readKept(storage, key, schema);
    if (value) kept.push({ id: key.slice(prefix.length), value });
  }
  return kept;
}

/**
 * Unsaved work that outlasts the app, for this account alone. `value` is undefined until it has
 * been read, and null when there is none; `keep(null)` forgets it. `found` stays what was read.
 */
export function useKeptOnPhone({ name, schema }, id) {
  const { storage } = useServices();
  const key = prefixOf(useAccount().userId, name) + id;
  const [kept, setKept] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    readKept(storage, key, schema).then((value) => setKept({ key, value, found: value }));
  }, [storage, key, schema]);

  async function keep(value) {
    setKept((before) => ({ ...before, key, value }));
    try {
      await storeJson(storage, key, value);
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
  }

  const { value, found } = kept?.key === key ? kept : {};
  return { value, found, keep, hasFailed };
}
