import { useLockedQuery } from "../billing/useLockedQuery.js";

/** With a null `season`, the matches and percentiles are those of the player's latest one. */
export function usePlayerProfile(playerId, season, options) {
  return useLockedQuery("stats.getPlayerProfile", { playerId, season }, options);
}
