import { useEffect, useState } from "react";

/** The time, renewed at an interval, for a running clock or an age. */
export function useNow(interval) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), interval);
    return () => clearInterval(timer);
  }, [interval]);
  return now;
}
