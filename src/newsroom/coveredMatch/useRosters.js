import { fullNameOf } from "../../../functions/domain/players/player.js";
import { rosterSource } from "../../football/players/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { uniqueById } from "../../utils/uniqueById.js";

function useRoster(teamId, entries) {
  const { data: stored } = useFirestoreQuery(rosterSource(teamId));
  const waiting = entries
    .filter(({ newPlayer }) => newPlayer?.teamId === teamId)
    .map(({ id, newPlayer }) => ({ id, name: fullNameOf(newPlayer) }));
  return { isRead: Boolean(stored), players: uniqueById([...(stored ?? []), ...waiting]) };
}

/**
 * `rosters` has each side's players, with those added at the pitch that are among the outbox's
 * `entries`. `hasRosters` is false until the phone has read both.
 */
export function useRosters(match, entries) {
  const home = useRoster(match.homeTeamId, entries);
  const away = useRoster(match.awayTeamId, entries);
  return {
    rosters: { home: home.players, away: away.players },
    hasRosters: home.isRead && away.isRead,
  };
}
