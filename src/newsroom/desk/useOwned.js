import { listingsIn, listingsMatching } from "../../../functions/domain/competitions/directory.js";
import { inNameOrder } from "../../football/search/results.js";
import { useAccount } from "../../hooks/useAccount.js";
import { usePagedQuery } from "../../hooks/useFirestore.js";
import { allDirectoriesSource, ownedSource } from "./queries.js";

// A competition's document holds all its teams, so a region's are too heavy to list.
function competitionList(userId, { typed = "", shelf = "active" }) {
  function itemsOf(directories) {
    const owned = directories.flatMap(listingsIn).filter(({ ownerId }) => ownerId === userId);
    const onShelf = owned.filter(({ archived }) => archived === (shelf === "archived"));
    return listingsMatching(onShelf, typed);
  }

  return { source: allDirectoriesSource(), itemsOf };
}

/** The editor's own documents in a collection that match what was `typed`; of competitions, their listings. */
export function useOwned(collectionName, filter) {
  const { userId } = useAccount();
  const { source, itemsOf } =
    collectionName === "competitions"
      ? competitionList(userId, filter)
      : { source: ownedSource(userId, collectionName, filter), itemsOf: inNameOrder };
  return usePagedQuery(source, { select: ({ pages }) => itemsOf(pages.flat()) });
}
