import { CATEGORY_LABELS } from "../../functions/domain/teams/categories.js";
import { candidateListsFor, candidateRowsOf } from "../../src/features/follows/candidates.js";
import { readFromServer } from "../../src/lib/firestore.js";

/**
 * Gives `search(typed, category)`, which makes the Follow Picker's queries on a phone's `db`. It gives
 * the `targets` in the order of their rows, and the `reads` that Firestore bills with no cache.
 */
export function aSearcher(db, season) {
  const readings = new Map();

  function read({ key, target }) {
    if (!readings.has(String(key))) readings.set(String(key), readFromServer(target(db)));
    return readings.get(String(key));
  }

  return async function search(typed, category) {
    const lists = candidateListsFor({ typed, category, season });
    const answers = await Promise.all(lists.flatMap(({ sources }) => sources).map(read));
    const reads = answers.reduce((sum, answer) => sum + (answer?.length || 1), 0);
    return { targets: candidateRowsOf(lists, answers, typed).map(({ target }) => target), reads };
  };
}

/** Searches for each team or competition by name and category. Gives the worst place and cost. */
export async function searchForEach(search, entities) {
  let worstPlace = 0;
  let mostReads = 0;
  for (const { id, name, category } of entities) {
    const { targets, reads } = await search(`${name} ${CATEGORY_LABELS[category]}`);
    const place = targets.findIndex((target) => target.id === id) + 1;
    worstPlace = Math.max(worstPlace, place || Infinity);
    mostReads = Math.max(mostReads, reads);
  }
  return { worstPlace, mostReads };
}
