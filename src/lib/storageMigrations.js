function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Gives `change` every object, however deep, that is stored under a key starting with `prefix`. */
async function changeObjects(storage, prefix, change) {
  const changePart = (name, part) => (part && typeof part === "object" ? change(part) : part);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  for (const key of keys) {
    const value = parseOrNull(await storage.getItem(key));
    const changedText = JSON.stringify(value, changePart);
    if (changedText !== JSON.stringify(value)) await storage.setItem(key, changedText);
  }
}

// The cache is only a copy, and by far the largest value: a full phone drops it rather than not open.
async function changeCachedObjects(storage, change) {
  try {
    await changeObjects(storage, "offlineCache", change);
  } catch {
    await storage.removeItem("offlineCache");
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

async function toVersion2(storage) {
  await changeCachedObjects(storage, addCompetitionOwner);
  await changeObjects(storage, "matchStates:", renameSheet);
  await changeObjects(storage, "matchStates:", addCompetitionOwner);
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

/**
 * Oldest first. After a cut they run again, so each changes only what has its old shape and passes
 * over all else. They spell out keys and shapes, since the app's own will move on.
 */
export const STORAGE_MIGRATIONS = [
  { version: 2, migrate: toVersion2 },
  { version: 3, migrate: toVersion3 },
];
