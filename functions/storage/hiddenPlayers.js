import { groupBy } from "../domain/groupBy.js";
import {
  likenessKeysOf,
  looksAlike,
  mayBeOnePerson,
  surnameKeysOf,
} from "../domain/players/namesakes.js";
import { hiddenPlayer } from "../domain/players/player.js";
import { readHoldingAny } from "../lib/documents.js";
import { collectionOf } from "../lib/entities.js";
import { writeMapEntries } from "../lib/mapEntries.js";

// One document has the aliases of every hidden player, by id.
const HIDDEN_LIST_PATH = "hiddenPlayers/all";

/** Call it in the commit that stores a player. Null is one who does not exist. */
export function storeHiding({ db, writer }, before, after) {
  const entries = {};
  if (before?.hidden) entries[before.id] = null;
  if (after?.hidden) entries[after.id] = after.aliases;
  if (Object.keys(entries).length === 0) return;
  writeMapEntries(writer, db.doc(HIDDEN_LIST_PATH), { map: "players", entries });
}

/** Every id by which a document that is not up to date may know a hidden player. */
export async function readHiddenIds(db) {
  const snapshot = await db.doc(HIDDEN_LIST_PATH).get();
  const players = Object.entries(snapshot.get("players") ?? {});
  return new Set(players.flatMap(([id, aliases]) => [id, ...aliases]));
}

/**
 * Gives `mayBeHidden(player)` for these players. No search finds a hidden minor, so sooner or later
 * somebody enters them again, and that second player must not publish the name.
 */
export async function readHiddenCheck(db, players) {
  const allHidden = collectionOf(db, "player").where("hidden", "==", true);
  const found = await readHoldingAny(allHidden, "likenessKeys", players.flatMap(surnameKeysOf));
  const entries = found.flatMap((hidden) => hidden.likenessKeys.map((key) => ({ key, hidden })));
  const entriesByKey = groupBy(entries, ({ key }) => key);

  return function mayBeHidden({ distinctFrom = [], ...player }) {
    return surnameKeysOf(player)
      .flatMap((key) => entriesByKey.get(key) ?? [])
      .some(({ hidden }) => !distinctFrom.includes(hidden.id) && mayBeOnePerson(player, hidden));
  };
}

/** A player who is being saved, hidden if they may be someone who is. */
export async function withHidingChecked(db, player) {
  if (player.hidden) return player;
  const mayBeHidden = await readHiddenCheck(db, [player]);
  return mayBeHidden(player) ? hiddenPlayer(player) : player;
}

/** The other players, hidden or not, who may be the same person. */
export async function readLookalikes(db, player) {
  const keys = likenessKeysOf(player);
  const found = await readHoldingAny(collectionOf(db, "player"), "likenessKeys", keys);
  return found.filter((other) => other.id !== player.id && looksAlike(player, other));
}
