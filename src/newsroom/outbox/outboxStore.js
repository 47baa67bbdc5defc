import { readEntries, readMatchStates, storeEntries, storeMatchStates } from "./outboxStorage.js";

const MAX_KEPT_MATCHES = 8;

export function matchStateIn({ matchStates }, matchId) {
  return matchStates.find(({ match }) => match.id === matchId);
}

export function entriesOfMatch({ entries }, matchId) {
  return entries.filter((entry) => entry.matchId === matchId);
}

/**
 * What one account's outbox holds, in memory and on the phone: its `entries`, the `unreadable` items
 * found among them, and in `matchStates` the server's last `{ match, record, lastLineups,
 * bans, clockOffset }` of the matches used last. `failures` is in memory only: by match, the
 * `{ entryId, error }` of a call that failed and will be made again.
 */
export function createOutboxStore({ storage, logger, userId }) {
  const listeners = new Set();
  let snapshot = {
    entries: [],
    unreadable: [],
    matchStates: [],
    failures: {},
    hasStorageFault: false,
  };
  let isRestored = false;
  let storedStates = null;
  let saving = Promise.resolve();

  function publish(changes) {
    snapshot = { ...snapshot, ...changes };
    for (const listener of listeners) listener();
  }

  async function restore() {
    const { entries, unreadable } = await readEntries(storage, userId);
    const states = await readMatchStates(storage, userId);
    const unseenStates = states.filter(({ match }) => !matchStateIn(snapshot, match.id));
    if (unreadable.length > 0) {
      logger.error("The outbox holds unreadable entries", null, { count: unreadable.length });
    }
    isRestored = true;
    publish({
      unreadable,
      entries: [...entries, ...snapshot.entries],
      matchStates: [...snapshot.matchStates, ...unseenStates],
    });
  }

  // A sent entry leaves the phone after the state that includes it is there, so a restart between
  // the two writes shows it still. The entries are written even if that state cannot be.
  async function write() {
    if (!isRestored) await restore();
    const { entries, unreadable, matchStates } = snapshot;
    try {
      if (matchStates !== storedStates) await storeMatchStates(storage, userId, matchStates);
      storedStates = matchStates;
    } finally {
      await storeEntries(storage, userId, { entries, unreadable });
    }
  }

  function noteSaved() {
    if (snapshot.hasStorageFault) publish({ hasStorageFault: false });
  }

  function noteStorageFault(error) {
    logger.error("The outbox could not use the phone's storage", error);
    publish({ hasStorageFault: true });
  }

  /** Shows a change at once, and writes it after the changes before it. It never rejects. */
  function update(changes) {
    publish(changes);
    saving = saving.then(write).then(noteSaved, noteStorageFault);
    return saving;
  }

  function setFailure(matchId, failure) {
    if (!failure && !snapshot.failures[matchId]) return;
    publish({ failures: { ...snapshot.failures, [matchId]: failure } });
  }

  function keepMatchState(state) {
    const others = snapshot.matchStates.filter(({ match }) => match.id !== state.match.id);
    const isWaitedFor = ({ match }) => snapshot.entries.some(({ matchId }) => matchId === match.id);
    const byNeed = new Set([state, ...others.filter(isWaitedFor), ...others]);
    return update({ matchStates: [...byNeed].slice(0, MAX_KEPT_MATCHES) });
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    subscribe,
    getSnapshot: () => snapshot,
    update,
    setFailure,
    keepMatchState,
    untilSaved: () => saving,
  };
}
