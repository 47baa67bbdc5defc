import { createContext, useContext, useSyncExternalStore } from "react";

export const UploadsContext = createContext(null);

/** The editor's uploads for every match, and the queue that sends them. */
export function useUploads() {
  const queue = useContext(UploadsContext);
  return { queue, uploads: useSyncExternalStore(queue.subscribe, queue.getUploads) };
}
