import { inNameOrder } from "../../football/search/results.js";
import { useAccount } from "../../hooks/useAccount.js";
import { usePagedQuery } from "../../hooks/useFirestore.js";
import { ownedSource } from "./queries.js";

/** The editor's own documents in a collection that match what was `typed`. */
export function useOwned(collectionName, { typed, shelf }) {
  const source = ownedSource(useAccount().userId, collectionName, { typed, shelf });
  const select = ({ pages }) => inNameOrder(pages.flat());
  return usePagedQuery(source, { select });
}
