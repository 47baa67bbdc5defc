import { teamIdOn } from "../../../functions/domain/match/sides.js";
import { decideTie } from "../../../functions/domain/match/tie.js";
import { resultFor, resultOf } from "../../../functions/domain/standings/result.js";

/** Whether a side lost the tie that a match settled, or else the match itself. */
export function isLoser(side, match) {
  const result = resultOf(match);
  if (!result) return false;
  const winnerId = decideTie(match)?.winnerId;
  return winnerId ? winnerId !== teamIdOn(match, side) : resultFor(side, result).outcome === "lost";
}
