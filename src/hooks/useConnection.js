import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

export function useIsOffline() {
  return !useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsAppInFront() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
