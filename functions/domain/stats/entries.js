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
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return [...groups.values()];
}
