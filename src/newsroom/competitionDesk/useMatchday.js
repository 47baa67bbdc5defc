import { compareNames } from "../../../functions/domain/search.js";
import { matchdaySource } from "../../football/matches/queries.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";

// Results are copied from another list, so a match has to be easy to find by name.
function byHomeTeam(matches) {
  return [...matches].sort((first, second) =>
    compareNames(first.homeTeam.name, second.homeTeam.name),
  );
}

export function useMatchday(competitionId, matchday) {
  return useLiveQuery(matchdaySource(competitionId, matchday), { select: byHomeTeam });
}
