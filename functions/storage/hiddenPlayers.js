import { identityOf, mayBeOnePerson } from "../domain/players/namesakes.js";
import { readQuery } from "../lib/documents.js";
import { collectionOf } from "../lib/entities.js";

/**
 * Gives `mayBeHidden(player)`. No search finds a hidden minor, so sooner or later somebody enters
 * them again, and that second record must not publish the name.
 */
export async function readHiddenCheck(db) {
  const hidden = await readQuery(collectionOf(db, "player").where("hidden", "==", true));
  const identities = hidden.map(identityOf);

  return function mayBeHidden(player) {
    const identity = identityOf(player);
    return identities.some((other) => mayBeOnePerson(identity, other));
  };
}
