import { withSpelling } from "../../domain/teams/club.js";
import { commitTransaction } from "../../lib/commit.js";
import { readEntity } from "../../lib/entities.js";
import { noteAccepted } from "../../storage/acceptances.js";
import { storeEntity } from "../../storage/changeEntities.js";

/**
 * Teaches a team's club a spelling, so that the next text or sheet asks nothing, and says whether it
 * learnt it. Only its owner can. Undoing the acceptance, or just the match `matchId`, forgets it.
 */
export async function rememberSpelling(accepting, { teamId, text, matchId }) {
  const clubId = await commitTransaction(accepting, async (store) => {
    const team = await readEntity(store, "team", teamId);
    const club = await readEntity(store, "club", team.clubId);
    const spelled = withSpelling(club, text);
    if (club.ownerId !== accepting.callerId || spelled === club) return null;
    return storeEntity(store, "club", club, spelled).id;
  });
  if (!clubId) return false;

  await noteAccepted(accepting, { spellings: [{ clubId, text, ...(matchId && { matchId }) }] });
  return true;
}
