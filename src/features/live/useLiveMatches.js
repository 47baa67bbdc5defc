import { inListOrder } from "../../football/matches/matchSections.js";
import { liveMatchesSource } from "../../football/matches/queries.js";
import { SAFETY_REFETCH, useLiveQuery } from "../../hooks/useFirestore.js";

const coveredInOrder = (matches) =>
  inListOrder(matches.filter((match) => match.competition.liveCovered));

export function useLiveMatches() {
  return useLiveQuery(liveMatchesSource(), { ...SAFETY_REFETCH, select: coveredInOrder });
}
