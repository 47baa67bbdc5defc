import { notPossibleNow } from "../refusal.js";
import { idSchema, requiredText, wholeNumber, z } from "../schema.js";
import { MAX_ADDED_TIME } from "./clock.js";
import { minuteSchema } from "./commandSchema.js";
import { inMatchOrder, kickoffIdOf } from "./events.js";
import { withRecord } from "./matchRecord.js";

// A match's commentary is the short updates that its reporter writes. They are stored apart from
// the record, so that no goal carries their text. Each belongs to a kick-off: they go when the match
// is cleared, and come back when it is restored.

export const MAX_UPDATE_LENGTH = 280;
const MAX_UPDATES = 100;

export const updateSchema = z.object({
  minute: minuteSchema,
  addedTime: wholeNumber("Recupero", 0, MAX_ADDED_TIME).default(0),
  text: requiredText("Testo", MAX_UPDATE_LENGTH),
});

/** Writes or corrects an update, or removes it with null `fields`. The phone makes both ids. */
export const updateChangeSchema = z.object({
  id: idSchema.max(64),
  updateId: idSchema.max(64),
  fields: updateSchema.nullable(),
});

/** Of all the stored `updates`, those of the match as it is being played. */
export function currentUpdatesOf(updates, record) {
  return updates.filter(({ kickoffId }) => kickoffId === kickoffIdOf(record));
}

export function withUpdateChanged(updates, { updateId: id, fields }, record) {
  if (!fields) return updates.filter((update) => update.id !== id);
  if (updates.some((update) => update.id === id)) {
    return updates.map((update) => (update.id === id ? { ...update, ...fields } : update));
  }
  return [...updates, { id, kickoffId: kickoffIdOf(record), ...fields }];
}

export function requirePossibleUpdates(updates, record) {
  if (!kickoffIdOf(record)) {
    throw notPossibleNow("Gli aggiornamenti si scrivono dopo il calcio d'inizio in diretta.");
  }
  if (currentUpdatesOf(updates, record).length > MAX_UPDATES) {
    throw notPossibleNow(`Una partita ha al massimo ${MAX_UPDATES} aggiornamenti.`);
  }
}

/** The record counts each kick-off's updates. The `version` tells phones to read them again. */
export function withUpdatesCounted(state, updates) {
  const { record } = state;
  const kickoffId = kickoffIdOf(record);
  const count = currentUpdatesOf(updates, record).length;
  const version = (record.commentaries?.[kickoffId]?.version ?? 0) + 1;
  return withRecord(state, {
    commentaries: { ...record.commentaries, [kickoffId]: { count, version } },
  });
}

export function isUpdate(item) {
  return item.type === "update";
}

/** Events and updates in match order. An update follows the events of its minute. */
export function withUpdatesAmong(events, updates) {
  const createdAt = Number.MAX_SAFE_INTEGER;
  return inMatchOrder([
    ...events,
    ...updates.map((update) => ({ ...update, type: "update", createdAt })),
  ]);
}
