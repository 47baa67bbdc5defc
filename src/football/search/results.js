import { listingsIn, listingsMatching } from "../../../functions/domain/competitions/directory.js";
import { compareNames } from "../../../functions/domain/search.js";
import { CATEGORIES } from "../../../functions/domain/teams/categories.js";
import { uniqueById } from "../../utils/uniqueById.js";

/** Newest season first, then by name, then from the top category down. */
export function inNameOrder(documents) {
  return [...documents].sort(
    (first, second) =>
      compareNames(second.season ?? "", first.season ?? "") ||
      compareNames(first.sortName, second.sortName) ||
      CATEGORIES.indexOf(first.category) - CATEGORIES.indexOf(second.category),
  );
}

/** One list, best first, from the `answers` to `searchSources`: lists, and directories or null. */
export function resultsOf(answers, typed) {
  const found = answers.flatMap((answer) =>
    Array.isArray(answer)
      ? inNameOrder(answer)
      : listingsMatching(listingsIn(answer), typed).filter(({ archived }) => !archived),
  );
  return uniqueById(found);
}
