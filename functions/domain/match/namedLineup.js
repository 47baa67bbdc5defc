/** A line-up whose players carry their names, as its form holds it. No line-up is an empty one. */
export function namedLineupOf(lineup, people) {
  const players = (lineup?.players ?? []).map((listed) => ({
    ...listed,
    name: people[listed.playerId].name,
  }));
  return { coach: lineup?.coach ?? null, players };
}
