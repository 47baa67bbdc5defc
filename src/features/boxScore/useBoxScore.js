import { useEffect } from "react";
import { isLive } from "../../../functions/domain/match/status.js";
import { SECOND } from "../../../functions/domain/time.js";
import { useLockedQuery } from "../billing/useLockedQuery.js";

// A substitution changes nothing public, so there is nothing to listen to.
const WHILE_LIVE = { refetchInterval: 30 * SECOND };

/** A subscriber's box score, kept in step with the scoreboard above it. */
export function useBoxScore(match) {
  const { id: matchId, status, homeScore, awayScore } = match;
  const query = useLockedQuery("stats.getBoxScore", { matchId }, isLive(match) ? WHILE_LIVE : {});
  const { refetch } = query;

  useEffect(() => {
    refetch({ cancelRefetch: false });
  }, [refetch, status, homeScore, awayScore]);

  return query;
}
