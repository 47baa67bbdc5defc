import { useIsFocused } from "@react-navigation/native";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

export function useIsOffline() {
  return !useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsAppInFront() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

export function useIsScreenInFront() {
  const isAppInFront = useIsAppInFront();
  return useIsFocused() && isAppInFront;
}
