import { SAFETY_REFETCH, useLiveQuery } from "../../hooks/useFirestore.js";
import { inListOrder } from "./matchSections.js";
import { liveMatchesSource } from "./queries.js";

const coveredInOrder = (matches) =>
  inListOrder(matches.filter((match) => match.competition.liveCovered));

export function useLiveMatches() {
  return useLiveQuery(liveMatchesSource(), { ...SAFETY_REFETCH, select: coveredInOrder });
}
