import { compareNames } from "../../../functions/domain/search.js";

/** By competition from the top category down, then by matchday and kick-off. */
export function inListOrder(matches) {
  return [...matches].sort(
    (first, second) =>
      compareNames(first.competition.listOrder, second.competition.listOrder) ||
      first.matchday - second.matchday ||
      first.kickoff - second.kickoff,
  );
}

/** The items of a list: for each competition's matchday a heading, and then its matches. */
export function sectionedItemsOf(matches) {
  const sections = new Map();
  for (const match of matches) {
    const id = `${match.competitionId}/${match.matchday}`;
    if (!sections.has(id)) sections.set(id, [{ id, isHeading: true, match }]);
    sections.get(id).push({ id: match.id, isHeading: false, match });
  }
  return [...sections.values()].flat();
}
