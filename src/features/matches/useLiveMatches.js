import { SECOND } from "../../../functions/domain/time.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { inListOrder } from "./matchSections.js";
import { liveMatchesSource } from "./queries.js";

const coveredInOrder = (matches) =>
  inListOrder(matches.filter((match) => match.competition.liveCovered));

/** The refetch is a net under the listener. It asks for the very same query, which bills nothing. */
export function useLiveMatches() {
  return useLiveQuery(liveMatchesSource(), {
    refetchInterval: 30 * SECOND,
    select: coveredInOrder,
  });
}
