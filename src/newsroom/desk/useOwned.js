import { narrowResults } from "../../football/search/useSearch.js";
import { useAccount } from "../../hooks/useAccount.js";
import { usePagedQuery } from "../../hooks/useFirestore.js";
import { ownedSource } from "./queries.js";

/** The editor's own "competitions", "teams" or "players" that match what was `typed`. */
export function useOwned(collectionName, { typed, shelf }) {
  const source = ownedSource(useAccount().userId, collectionName, { typed, shelf });
  const select = ({ pages }) => narrowResults(collectionName, pages.flat(), typed);
  return usePagedQuery(source, { select });
}
