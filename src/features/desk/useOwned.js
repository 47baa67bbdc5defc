import { matchesSearch } from "../../../functions/domain/search.js";
import { useAccount } from "../../hooks/useAccount.js";
import { usePagedQuery } from "../../hooks/useFirestore.js";
import { OWNED_KINDS } from "./home/ownedKinds.js";
import { ownedSource } from "./queries.js";

/** The editor's own "competitions", "teams" or "players" that match what was `typed`. */
export function useOwned(collectionName, { typed, shelf }) {
  const source = ownedSource(useAccount().userId, collectionName, { typed, shelf });
  const isMatch = (entity) =>
    matchesSearch(OWNED_KINDS[collectionName].searchTextOf(entity), typed);
  return usePagedQuery(source, { select: ({ pages }) => pages.flat().filter(isMatch) });
}
