import { useRef } from "react";
import { SECOND } from "../../../functions/domain/time.js";

const MAX_DOUBLE_TAP_GAP = SECOND;

/** `noteTap()` tells whether this tap is the second of a double one. `forgetTap()` starts afresh. */
export function useDoubleTap() {
  const lastTapAt = useRef(-Infinity);

  function noteTap() {
    const isDoubleTap = Date.now() - lastTapAt.current < MAX_DOUBLE_TAP_GAP;
    lastTapAt.current = Date.now();
    return { isDoubleTap };
  }

  function forgetTap() {
    lastTapAt.current = -Infinity;
  }

  return { noteTap, forgetTap };
}
