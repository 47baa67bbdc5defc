import { groupBy } from "../groupBy.js";

/** The entries of a statistics document, oldest kick-off first, each with its `matchId`. */
export function entriesInOrder(document) {
  const entries = document?.matches ?? {};
  return Object.keys(entries)
    .sort()
    .map((matchId) => ({ ...entries[matchId], matchId }))
    .sort((first, second) => first.kickoff - second.kickoff || first.matchday - second.matchday);
}

/** The lists of items that share a key, in the order in which each key first comes. */
export function groupsOf(items, keyOf) {
  return [...groupBy(items, keyOf).values()];
}
