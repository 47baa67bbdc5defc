import { useCallback } from "react";
import { listingsIn, listingsMatching } from "../../../functions/domain/competitions/directory.js";
import { inNameOrder } from "../../football/search/results.js";
import { useAccount } from "../../hooks/useAccount.js";
import { usePagedQuery } from "../../hooks/useFirestore.js";
import { allDirectoriesSource, ownedSource } from "./queries.js";

function ownedListings(directories, userId, { typed, shelf }) {
  const owned = directories.flatMap(listingsIn).filter(({ ownerId }) => ownerId === userId);
  const onShelf = owned.filter(({ archived }) => archived === (shelf === "archived"));
  return listingsMatching(onShelf, typed);
}

/** The editor's own documents in a collection that match what was `typed`; of competitions, their listings. */
export function useOwned(collectionName, { typed, shelf = "active" }) {
  const { userId } = useAccount();
  // A competition's document holds all its teams, so a region's are too heavy to list.
  const isListed = collectionName === "competitions";
  const source = isListed
    ? allDirectoriesSource()
    : ownedSource(userId, collectionName, { typed, shelf });

  const select = useCallback(
    ({ pages }) =>
      isListed ? ownedListings(pages.flat(), userId, { typed, shelf }) : inNameOrder(pages.flat()),
    [isListed, userId, typed, shelf],
  );
  return usePagedQuery(source, { select });
}
