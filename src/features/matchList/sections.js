import { CATEGORIES, CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";

// An open competition is downloaded, at about 3 kB a match.
const MAX_MATCHES_UNFOLDED = 40;
const MAX_CARDS_UNFOLDED = 4;

export function matchCountOf(competitions) {
  return competitions.reduce((total, { matchCount }) => total + matchCount, 0);
}

export function hasManyMatches(competitions) {
  return matchCountOf(competitions) > MAX_MATCHES_UNFOLDED;
}

/** The `options` of the categories that play, and the `value` that applies: null once `choice` does not play. */
export function categoryFilterOf(competitions, choice) {
  const playing = CATEGORIES.filter((value) =>
    competitions.some(({ category }) => category === value),
  );
  return {
    value: playing.includes(choice) ? choice : null,
    options: playing.map((value) => ({ value, label: CATEGORY_LABELS[value] })),
  };
}

function followedThenListOrder(first, second) {
  const placeOf = ({ listOrder, id }) => `${listOrder}\n${id}`;
  return second.isFollowed - first.isFollowed || (placeOf(first) < placeOf(second) ? -1 : 1);
}

/**
 * The competitions of a `category`, or all for null, with the followed ones first. `choices` says
 * by id which the reader opened or folded. Those in `keptOpenIds` do not fold by themselves.
 */
export function sectionsOf(competitions, { category, followedSeriesIds, choices, keptOpenIds }) {
  const shown = competitions
    .filter((competition) => category === null || competition.category === category)
    .map((competition) => {
      return { ...competition, isFollowed: followedSeriesIds.includes(competition.seriesId) };
    })
    .sort(followedThenListOrder);
  const areAllOpen = shown.length === 1 || !hasManyMatches(competitions);

  return shown.map((section, index) => {
    const startsOpen = areAllOpen || (section.isFollowed && index < MAX_CARDS_UNFOLDED);
    const staysOpen = keptOpenIds.includes(section.id);
    return { ...section, isOpen: choices[section.id] ?? (startsOpen || staysOpen) };
  });
}

/** Of the cards that opened by themselves, the few that stay open as their list grows. */
export function idsToKeepOf(openIds, choices) {
  return openIds.filter((id) => !choices[id]).slice(0, MAX_CARDS_UNFOLDED);
}
