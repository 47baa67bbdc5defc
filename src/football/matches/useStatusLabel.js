import { useSyncExternalStore } from "react";
import { SECOND } from "../../../functions/domain/time.js";
import { statusLabelOf } from "./labels.js";

// One timer serves every match on screen.
const listeners = new Set();
let timer;

function tick() {
  for (const listener of listeners) listener();
}

function onEachSecond(listener) {
  if (listeners.size === 0) timer = setInterval(tick, SECOND);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** A match's `statusLabelOf` as time passes. The caller renders again only when it changes. */
export function useStatusLabel(match) {
  return useSyncExternalStore(onEachSecond, () => statusLabelOf(match, Date.now()));
}
