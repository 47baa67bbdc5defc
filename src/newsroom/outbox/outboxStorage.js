import { readStoredJson, storeJson } from "../../lib/storedJson.js";

const entriesKey = (userId) => `outbox:${userId}`;
const statesKey = (userId) => `matchStates:${userId}`;
const listFrom = (stored) => (Array.isArray(stored) ? stored : []);

/** Rejects when the storage does not answer, so that what it holds is not taken for nothing. */
export async function readEntries(storage, userId) {
  const text = await storage.getItem(entriesKey(userId));
  try {
    return listFrom(JSON.parse(text));
  } catch {
    return [];
  }
}

export function storeEntries(storage, userId, entries) {
  return storeJson(storage, entriesKey(userId), entries.length > 0 ? entries : null);
}

export async function readMatchStates(storage, userId) {
  return listFrom(await readStoredJson(storage, statesKey(userId)));
}

// Most players are minors, and the pitch needs only their names.
function storedPartOf({ match, record, lastLineups, clockOffset }) {
  const names = Object.entries(record.people).map(([playerId, { name }]) => [playerId, { name }]);
  return {
    match,
    record: { ...record, people: Object.fromEntries(names) },
    lastLineups,
    clockOffset,
  };
}

export function storeMatchStates(storage, userId, states) {
  return storeJson(storage, statesKey(userId), states.length > 0 ? states.map(storedPartOf) : null);
}
