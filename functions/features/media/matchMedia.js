import { notPossibleNow } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { derivedId } from "../../lib/derivedId.js";
import { hasAny, readQuery } from "../../lib/documents.js";
import { readEntity } from "../../lib/entities.js";
import { requireEditor, requireOwner } from "../../lib/guards.js";
import { changeMatch } from "../../storage/changeMatch.js";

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

export const matchSchema = z.object({ matchId: idSchema });

export async function parseAsOwner(context, request, schema) {
  const editorId = await requireEditor(context, request);
  const input = parseInput(schema, request.data);
  await requireMediaOwner(context.db, input.matchId, editorId);
  return input;
}

export function purchasesOfMatch(db, matchId) {
  return db.collection("purchases").where("matchId", "==", matchId);
}

/** Makes a match say whether it has photos on sale, and since when. */
export function refreshPhotosPublishedAt(context, matchId) {
  const items = context.db.collection("media").where("matchId", "==", matchId);
  return changeMatch(context, matchId, async (state, { transaction }) => {
    const { photosPublishedAt = context.now(), ...match } = state.match;
    const hasPhotos = await hasAny(transaction, items.where("kind", "==", "photo"));
    return { ...state, match: hasPhotos ? { ...match, photosPublishedAt } : match };
  });
}
