import { createContext, useContext, useSyncExternalStore } from "react";

export const OutboxContext = createContext(null);

export function useOutbox() {
  return useContext(OutboxContext);
}

/** `{ entries, matchStates, hasStorageFault }` of the account that is signed in. */
export function useOutboxSnapshot() {
  const { subscribe, getSnapshot } = useOutbox();
  return useSyncExternalStore(subscribe, getSnapshot);
}
