import { compareNames } from "../../../functions/domain/search.js";
import { CATEGORIES } from "../../../functions/domain/teams/categories.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { clubTeamsSource } from "./queries.js";

function topCategoryFirst(teams) {
  return [...teams].sort(
    (first, second) =>
      CATEGORIES.indexOf(first.category) - CATEGORIES.indexOf(second.category) ||
      compareNames(first.name, second.name),
  );
}

export function useClubTeams(clubId) {
  return useFirestoreQuery(clubTeamsSource(clubId), { select: topCategoryFirst });
}
