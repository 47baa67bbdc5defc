import { z } from "../../../functions/domain/schema.js";
import { readStoredJson, storeJson } from "../../lib/storedJson.js";

const entriesKey = (userId) => `outbox:${userId}`;
const statesKey = (userId) => `matchStates:${userId}`;

// Only what the outbox needs to list and send an entry. Its contents are for the server to judge.
const entrySchema = z
  .object({
    id: z.string(),
    matchId: z.string(),
    matchTitle: z.string().optional(),
    label: z.string().optional(),
    refusal: z.string().nullish(),
    command: z.object({}).optional(),
    newPlayer: z.object({}).optional(),
    updateChange: z.object({}).optional(),
  })
  .refine(({ command, newPlayer, updateChange }) => command || newPlayer || updateChange);

const matchStateSchema = z.object({
  match: z.object({ id: z.string() }),
  record: z.object({ events: z.array(z.object({})), people: z.object({}) }),
});

const isEntry = (item) => entrySchema.safeParse(item).success;

function itemsIn(text) {
  try {
    const stored = JSON.parse(text) ?? [];
    return Array.isArray(stored) ? stored : [stored];
  } catch {
    return [text];
  }
}

/**
 * The stored `entries`, and as `unreadable` whatever else lies among them. Rejects when the storage
 * does not answer, so that what it holds is not taken for nothing.
 */
export async function readEntries(storage, userId) {
  const items = itemsIn(await storage.getItem(entriesKey(userId)));
  return { entries: items.filter(isEntry), unreadable: items.filter((item) => !isEntry(item)) };
}

/** What could not be read is stored again as it was, for a version of the app that can. */
export function storeEntries(storage, userId, { entries, unreadable }) {
  const items = [...unreadable, ...entries];
  return storeJson(storage, entriesKey(userId), items.length > 0 ? items : null);
}

/** A state that cannot be read is left out, since the server has it too. */
export async function readMatchStates(storage, userId) {
  const stored = await readStoredJson(storage, statesKey(userId));
  if (!Array.isArray(stored)) return [];
  return stored.filter((state) => matchStateSchema.safeParse(state).success);
}

// Most players are minors, and the pitch needs only their names.
function storedPartOf({ match, record, updates, lastLineups, bans, clockOffset }) {
  const names = Object.entries(record.people).map(([playerId, { name }]) => [playerId, { name }]);
  return {
    match,
    updates,
    record: { ...record, people: Object.fromEntries(names) },
    lastLineups,
    bans,
    clockOffset,
  };
}

export function storeMatchStates(storage, userId, states) {
  return storeJson(storage, statesKey(userId), states.length > 0 ? states.map(storedPartOf) : null);
}
