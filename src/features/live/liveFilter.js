import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";

const categoryOf = ({ competition: { category } }) => [category, CATEGORY_LABELS[category]];
const competitionOf = (match) => [match.competitionId, match.competition.name];

// A choice whose last match has ended stops filtering, so it never hides those still being played.
function narrow(matches, optionOf, choice) {
  const labels = new Map(matches.map(optionOf));
  const value = labels.has(choice) ? choice : null;
  return {
    value,
    options: [...labels].map(([key, label]) => ({ value: key, label })),
    matches: matches.filter((match) => value === null || optionOf(match)[0] === value),
  };
}

/**
 * The two steps of Live's filter, each as `{ value, options, matches }`. Competitions are offered
 * once a single category is left.
 */
export function liveFilterOf(matches, choices) {
  const category = narrow(matches, categoryOf, choices.category);
  const isOneCategory = category.value !== null || category.options.length === 1;
  const competition = isOneCategory
    ? narrow(category.matches, competitionOf, choices.competitionId)
    : { value: null, options: [], matches };
  return { category, competition };
}
