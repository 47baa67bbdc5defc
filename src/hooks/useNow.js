import { focusManager } from "@tanstack/react-query";
import { useEffect, useState, useSyncExternalStore } from "react";
import { MINUTE } from "../../functions/domain/time.js";
import { today } from "../utils/dates.js";

// Timers stand still while the app is in the background, so its return counts as a tick.
function onTick(interval, listener) {
  const timer = setInterval(listener, interval);
  const stopWatchingFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(timer);
    stopWatchingFocus();
  };
}

const onEachMinute = (listener) => onTick(MINUTE, listener);

/** The time, renewed at an interval, for a running clock or an age. */
export function useNow(interval) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => onTick(interval, () => setNow(Date.now())), [interval]);
  return now;
}

/** Today, as "2026-10-18". The caller renders again when the day changes. */
export function useToday() {
  return useSyncExternalStore(onEachMinute, today);
}
