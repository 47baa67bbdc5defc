import { useLiveQuery } from "../../../hooks/useFirestore.js";
import { inListOrder } from "../../matches/matchSections.js";
import { matchdaySource } from "../../matches/queries.js";

export function useMatchday(competitionId, matchday) {
  return useLiveQuery(matchdaySource(competitionId, matchday), { select: inListOrder });
}
