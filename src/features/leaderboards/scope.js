import { compareNames, nameKey } from "../../../functions/domain/search.js";
import { CATEGORIES, CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";

// `competitions` are the listings of a season's directory.

export function categoryOptionsOf(competitions) {
  const categories = new Set(competitions.map(({ category }) => category));
  return [...categories].map((value) => ({ value, label: CATEGORY_LABELS[value] }));
}

/** Each province once, however its name was typed. */
export function provincesIn(competitions) {
  const names = competitions.map(({ province }) => province).filter(Boolean);
  return [...new Map(names.map((name) => [nameKey(name), name])).values()].sort(compareNames);
}

/** The category that was chosen, or that of a competition, or else the season's first. */
export function shownCategoryOf(competitions, { category, competitionId }) {
  const competition =
    competitions.find((listing) => listing.category === category) ??
    competitions.find(({ id }) => id === competitionId) ??
    competitions[0];
  return competition?.category ?? CATEGORIES[0];
}
