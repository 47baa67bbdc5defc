import {
  disableNetwork,
  enableNetwork,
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

function documentData(snapshot) {
  return snapshot.exists() ? { ...snapshot.data(), id: snapshot.id } : null;
}

function dataOf(snapshot) {
  return snapshot.docs ? snapshot.docs.map(documentData) : documentData(snapshot);
}

/**
 * A document (or null), or a query's documents. Offline, Firestore's plain reads succeed with
 * nothing, which would replace what the phone has saved; so only the server's answer counts.
 */
export async function readFromServer(target) {
  const read = target.type === "document" ? getDocFromServer : getDocsFromServer;
  try {
    return dataOf(await withDeadline(read(target), READ_DEADLINE));
  } catch (error) {
    throw error.code === "unavailable" ? new Unreachable(error) : error;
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

/**
 * A function that tells Firestore whether the phone has signal. It cannot see that by itself, and
 * would wait up to a minute to reconnect.
 */
export function networkSwitchOf(db) {
  let isEnabled = true;
  return (isOnline) => {
    // Enabling the network twice opens a second stream beside the first.
    if (isOnline === isEnabled) return;
    isEnabled = isOnline;
    if (isOnline) enableNetwork(db);
    else disableNetwork(db);
  };
}
