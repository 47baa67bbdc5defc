import { isOfPerson } from "../../../functions/domain/discipline/sanction.js";
import { teamIdOn } from "../../../functions/domain/match/sides.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";

/** Gives `banOf({ playerId, name })`: the ban that keeps a side's player out of the match, if any. */
export function useBanOf(side) {
  const { match, bans } = useCoveredMatch();
  const teamId = teamIdOn(match, side);
  return ({ playerId, name }) => bans.find((ban) => isOfPerson(ban, { teamId, playerId, name }));
}
