import { useEffect, useState } from "react";

const PAUSE = 250;

/** A value once it has stopped changing, so that a search waits for a pause in the typing. */
export function useSettledValue(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
