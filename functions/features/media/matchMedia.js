import { notPossibleNow } from "../../domain/refusal.js";
import { derivedId } from "../../lib/derivedId.js";
import { readQuery } from "../../lib/documents.js";
import { readEntity } from "../../lib/entities.js";
import { requireOwner } from "../../lib/guards.js";

/** The same file always gets the same id, so it cannot be on sale, or be paid for, twice. */
export function photoIdOf(matchId, md5) {
  return derivedId(matchId, md5);
}

/** A match's video keeps its id when it is replaced, which is how its buyers get the new one. */
export async function videoIdOf(db, matchId) {
  const originals = db.collection("mediaOriginals").where("matchId", "==", matchId);
  const [video] = await readQuery(originals.where("kind", "==", "video").limit(1));
  return video?.id ?? derivedId(matchId, "video");
}

export function alreadyHasVideo() {
  return notPossibleNow("La partita ha già un video: per sostituirlo usa «Cambia video».");
}

export async function requireMediaOwner(db, matchId, editorId) {
  const match = await readEntity({ db }, "match", matchId);
  requireOwner(match.mediaOwnerId, editorId);
}
