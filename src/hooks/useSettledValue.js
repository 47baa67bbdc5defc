import { useEffect, useState } from "react";

/** A value once it has stopped changing, so that a search waits for a pause in the typing. */
export function useSettledValue(value, pause = 250) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pause);
    return () => clearTimeout(timer);
  }, [value, pause]);
  return settled;
}
