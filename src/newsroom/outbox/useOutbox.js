import { createContext, useContext, useSyncExternalStore } from "react";
import { entriesOfMatch } from "./outboxStore.js";
import { sendingStatusOf } from "./sendingStatus.js";

export const OutboxContext = createContext(null);

export function useOutbox() {
  return useContext(OutboxContext);
}

/** What `createOutboxStore` holds for the account that is signed in. */
export function useOutboxSnapshot() {
  const { subscribe, getSnapshot } = useOutbox();
  return useSyncExternalStore(subscribe, getSnapshot);
}

export function useUnsentEntries(matchId) {
  return entriesOfMatch(useOutboxSnapshot(), matchId);
}

export function useSendingStatus(matchId) {
  return sendingStatusOf(useOutboxSnapshot(), matchId);
}
