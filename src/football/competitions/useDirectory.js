import { listingsIn } from "../../../functions/domain/competitions/directory.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { directorySource } from "./queries.js";

/** A query of a season's competitions in list order, which costs one read. */
export function useDirectory(season) {
  return useFirestoreQuery(directorySource(season), { select: listingsIn });
}
