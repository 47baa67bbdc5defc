import {
  collection,
  disableNetwork,
  enableNetwork,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  query,
  startAfter,
} from "firebase/firestore";
import { SECOND } from "../../functions/domain/time.js";
import { Unreachable, withDeadline } from "./errors.js";

const READ_DEADLINE = 15 * SECOND;
const CHECK_DEADLINE = 4 * SECOND;

function documentData(snapshot) {
  return snapshot.exists() ? { ...snapshot.data(), id: snapshot.id } : null;
}

function dataOf(snapshot) {
  return snapshot.docs ? snapshot.docs.map(documentData) : documentData(snapshot);
}

async function answerTo(request) {
  try {
    return await withDeadline(request, READ_DEADLINE);
  } catch (error) {
    throw error.code === "unavailable" ? new Unreachable(error) : error;
  }
}

/**
 * A document (or null), or a query's documents. Offline, Firestore's plain reads succeed with
 * nothing, which would replace what the phone has saved; so only the server's answer counts.
 */
export async function readFromServer(target) {
  const read = target.type === "document" ? getDocFromServer : getDocsFromServer;
  return dataOf(await answerTo(read(target)));
}

/** Gives every listener a new connection, which bills each one's whole query. */
export function reconnect(db) {
  // Both are queued at once, so that no change of signal comes between them.
  return Promise.all([disableNetwork(db), enableNetwork(db)]);
}

/**
 * All listeners share one connection, which can die in silence, and reading what they hold is
 * answered from the phone. So this asks that connection for `targets` that nobody listens to. An
 * answer comes only once every listener is up to date; without one, they get a new connection.
 */
export async function checkConnection(db, targets) {
  const ask = () => Promise.all(targets.map(readFromServer));
  try {
    return await withDeadline(ask(), CHECK_DEADLINE);
  } catch {
    await reconnect(db);
    return ask();
  }
}

/** Calls `onData` with each state that the server confirms. Returns the function that stops it. */
export function listenToServer(target, onData, onError) {
  const onNext = (snapshot) => {
    if (!snapshot.metadata.fromCache) onData(dataOf(snapshot));
  };
  return onSnapshot(target, { includeMetadataChanges: true }, onNext, onError);
}

/** One page of a paged source. `cursor` is the `cursorOf` of the item before it, or null. */
export function pageOf(db, source, cursor) {
  const start = cursor ? [startAfter(...cursor)] : [];
  return query(source.target(db), ...start, limit(source.pageSize));
}

/** Tries the network, for one read. Firestore sends a count even while its network is disabled. */
export async function isServerReachable(db) {
  try {
    await answerTo(getCountFromServer(query(collection(db, "competitions"), limit(1))));
    return true;
  } catch {
    return false;
  }
}

/**
 * A function that tells Firestore whether the phone has signal. It cannot see that by itself, and
 * would wait up to a minute to reconnect.
 */
export function networkSwitchOf(db) {
  let isEnabled = true;
  return (isOnline) => {
    if (isOnline === isEnabled) return;
    isEnabled = isOnline;
    // Enabling a network that `checkConnection` has just enabled would open a second stream.
    if (isOnline) reconnect(db);
    else disableNetwork(db);
  };
}
