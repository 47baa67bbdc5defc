/** The entries of a statistics document, oldest kick-off first, each with its `matchId`. */
export function entriesInOrder(document) {
  const entries = document?.matches ?? {};
  return Object.keys(entries)
    .sort()
    .map((matchId) => ({ ...entries[matchId], matchId }))
    .sort((first, second) => first.kickoff - second.kickoff || first.matchday - second.matchday);
}
