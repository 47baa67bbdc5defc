import { compareNames } from "../../../functions/domain/search.js";

/** By competition from the top category down, then by matchday and kick-off. */
export function inListOrder(matches) {
  return [...matches].sort(
    (first, second) =>
      compareNames(first.competition.listOrder, second.competition.listOrder) ||
      first.matchday - second.matchday ||
      first.kickoff - second.kickoff,
  );
}
