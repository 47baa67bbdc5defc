import { playerSummaryOf } from "./player.js";

// An alias is another id that stands for a player: one that they had before, or the key of the
// roster row that made them. Aliases are private, since a row's key can be worked out from a name.

/** The id of each of these players, by each of their aliases. */
export function newIdsOf(players) {
  return new Map(players.flatMap(({ id, aliases }) => aliases.map((alias) => [alias, id])));
}

/** A copy of plain data in which each text or key that `newIds` has is replaced, at any depth. */
export function withNewIds(data, newIds) {
  if (Array.isArray(data)) return data.map((item) => withNewIds(item, newIds));
  if (typeof data !== "object" || data === null) return newIds.get(data) ?? data;
  return Object.fromEntries(withNewIds(Object.entries(data), newIds));
}

/** Every player whom some commands or events name, at any depth. */
export function playerIdsIn(data) {
  if (typeof data !== "object" || data === null) return [];
  const ids = [data.playerId, data.playerOutId, ...Object.values(data).flatMap(playerIdsIn)];
  return [...new Set(ids)].filter(Boolean);
}

/** A match's record that names each of these players by their id, where it had an alias. */
export function recordWithoutAliases(record, players) {
  const moved = players.filter(({ aliases }) => aliases.some((alias) => alias in record.people));
  if (moved.length === 0) return record;

  const changed = withNewIds(record, newIdsOf(moved));
  for (const player of moved) changed.people[player.id] = playerSummaryOf(player);
  return changed;
}
