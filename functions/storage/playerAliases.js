import {
  newIdsOf,
  playerIdsIn,
  recordWithoutAliases,
  withNewIds,
} from "../domain/players/aliases.js";
import { playerSummaryOf } from "../domain/players/player.js";
import { deleteDocuments, readAll } from "../lib/documents.js";
import { entityRef, readOwned, requireEntity } from "../lib/entities.js";
import { withTeamsOf } from "./merges.js";

function aliasRef(db, alias) {
  return db.collection("playerAliases").doc(alias);
}

export function storeAliases({ db, writer }, player) {
  for (const alias of player.aliases) writer.set(aliasRef(db, alias), { playerId: player.id });
}

export function deleteAliases({ db, writer }, player) {
  for (const alias of player.aliases) writer.delete(aliasRef(db, alias));
}

/** Deletes a player's two documents. Their id and aliases pass to `heir`, whom it gives back. */
export function passIdsOn(store, player, heir) {
  const aliases = [...new Set([...heir.aliases, player.id, ...player.aliases])];
  deleteDocuments(store, ["playerDetails", "players"], player.id);
  storeAliases(store, { id: heir.id, aliases });
  return { ...heir, aliases };
}

/** A Map from those of `ids` that are aliases to the id that each stands for. */
export async function readNewIds({ db, reader = db }, ids) {
  const references = ids.map((id) => aliasRef(db, id));
  const aliases = (await readAll(reader, references)).filter(Boolean);
  return new Map(aliases.map(({ id, playerId }) => [id, playerId]));
}

/** Never for a reader's request: to them an alias must be an id that nobody ever had. */
export async function readCurrentId(source, id) {
  return (await readNewIds(source, [id])).get(id) ?? id;
}

/** A match's commands or changes from earlier, naming each player and team by today's id. */
export async function withCurrentIds(source, match, data) {
  const newIds = await readNewIds(source, playerIdsIn(data));
  return withTeamsOf(source, match, withNewIds(data, newIds));
}

/** An editor's own player, by id or alias. */
export async function readOwnedPlayer(source, id, editorId) {
  return readOwned(source, "player", await readCurrentId(source, id), editorId);
}

/** The players for whom any of `ids` is an alias. */
export async function readPlayersByAlias({ db, reader = db }, ids) {
  const newIds = await readNewIds({ db, reader }, ids);
  if (newIds.size === 0) return [];

  const references = [...new Set(newIds.values())].map((id) => entityRef(db, "player", id));
  return (await reader.getAll(...references)).map((snapshot) => requireEntity("player", snapshot));
}

/**
 * The `{ state, commands, people }` with which to apply a phone's commands, whichever of a player's
 * ids they or the match hold. It reads nothing if `playerSnapshots` has everyone whom they name.
 */
export async function withoutAliases(source, { state, commands }, playerSnapshots) {
  const found = playerSnapshots
    .filter((snapshot) => snapshot.exists)
    .map((snapshot) => requireEntity("player", snapshot));
  const otherIds = playerIdsIn(commands).filter((id) => !found.some((player) => player.id === id));
  const players = [...found, ...(await readPlayersByAlias(source, otherIds))];
  return {
    state: { ...state, record: recordWithoutAliases(state.record, players) },
    commands: await withTeamsOf(source, state.match, withNewIds(commands, newIdsOf(players))),
    people: Object.fromEntries(players.map((player) => [player.id, playerSummaryOf(player)])),
  };
}
