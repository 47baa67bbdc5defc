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

/**
 * Gives `mayBeHidden(player)` for these players. No search finds a hidden minor, so sooner or later
 * somebody enters them again, and that second record must not publish the name.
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
