import { fullNameOf } from "../../../functions/domain/player.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { rosterSource } from "../players/queries.js";
import { withoutRepeats } from "./candidates.js";

function useRoster(teamId, entries) {
  const { data: stored = [] } = useFirestoreQuery(rosterSource(teamId));
  const waiting = entries
    .filter(({ newPlayer }) => newPlayer?.teamId === teamId)
    .map(({ id, newPlayer }) => ({ id, name: fullNameOf(newPlayer) }));
  return withoutRepeats([...stored, ...waiting]);
}

/** Each side's players, with those added at the pitch that are among the outbox's `entries`. */
export function useRosters(match, entries) {
  return { home: useRoster(match.homeTeamId, entries), away: useRoster(match.awayTeamId, entries) };
}
