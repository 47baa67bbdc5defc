import { createContext, useContext } from "react";

export const CoveredMatchContext = createContext(null);

/**
 * Inside a CoveredMatch: its `match` and `record` with the waiting taps applied, its outbox
 * `entries`, its `lastLineups` and `bans`, what `useRosters` gives, and the recorder's `enqueue`,
 * `repair`, `addPlayer` and `saveUpdate`.
 */
export function useCoveredMatch() {
  return useContext(CoveredMatchContext);
}
