import { inVersion4 } from "./cacheVersion4.js";

function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

async function keysStarting(storage, prefix) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Gives `change` every object, however deep, that is stored under a key starting with `prefix`. */
async function changeObjects(storage, prefix, change) {
  const changePart = (name, part) => (part && typeof part === "object" ? change(part) : part);
  for (const key of await keysStarting(storage, prefix)) {
    const value = parseOrNull(await storage.getItem(key));
    const changedText = JSON.stringify(value, changePart);
    if (changedText !== JSON.stringify(value)) await storage.setItem(key, changedText);
  }
}

// The cache is only a copy, and takes by far the most room: a full phone drops it rather than not open.
async function changeCachedObjects(storage, change) {
  try {
    await changeObjects(storage, "offlineCache", change);
  } catch {
    for (const key of await keysStarting(storage, "offlineCache")) await storage.removeItem(key);
  }
}

function renameSheet(state) {
  if (!state.match || !state.sheet) return state;
  const { sheet, ...rest } = state;
  return { ...rest, record: sheet };
}

function addCompetitionOwner(match) {
  if (!match.editorIds || match.competitionOwnerId) return match;
  return { ...match, competitionOwnerId: match.editorIds[0] };
}

const LATE_REFUSAL =
  /^(Solo il redattore|Questa partita è affidata|La partita (è terminata|non è ancora iniziata))/;

function markLate(entry) {
  return LATE_REFUSAL.test(entry.refusal) ? { ...entry, refusal: null, isLate: true } : entry;
}

async function toVersion2(storage) {
  await changeCachedObjects(storage, addCompetitionOwner);
  await changeObjects(storage, "matchStates:", renameSheet);
  await changeObjects(storage, "matchStates:", addCompetitionOwner);
  await changeObjects(storage, "outbox:", markLate);
}

function addDoubledEvents(record) {
  return record.handledIds ? { doubledEvents: [], ...record } : record;
}

function addTieOrders(competition) {
  return competition.tieBreak ? { tieOrders: [], ...competition } : competition;
}

async function toVersion3(storage) {
  await changeCachedObjects(storage, addTieOrders);
  await changeObjects(storage, "matchStates:", addDoubledEvents);
}

async function toVersion4(storage) {
  const queries = parseOrNull(await storage.getItem("offlineCache"))?.clientState?.queries;
  if (!queries) return;
  try {
    for (const query of inVersion4(queries)) {
      await storage.setItem(`offlineCache:${query.queryHash}`, JSON.stringify(query));
    }
  } catch {
    // A full phone keeps as much of its cache as fitted.
  }
  await storage.removeItem("offlineCache");
}

function addSwitches(follow) {
  if (!follow.notify) return follow;
  const isOn = follow.targetType !== "competition";
  return { ...follow, notify: { change: isOn, photos: isOn, ...follow.notify } };
}

async function toVersion5(storage) {
  await changeCachedObjects(storage, addSwitches);
}

/**
 * Oldest first. After a cut they run again, so each changes only what has its old shape and passes
 * over all else. They spell out keys and shapes, since the app's own will move on.
 */
export const STORAGE_MIGRATIONS = [
  { version: 2, migrate: toVersion2 },
  { version: 3, migrate: toVersion3 },
  { version: 4, migrate: toVersion4 },
  { version: 5, migrate: toVersion5 },
];
