import { notPossibleNow } from "../../domain/refusal.js";
import { readEntity } from "../../lib/entities.js";
import { requireOwner } from "../../lib/guards.js";

export async function requireNoOtherVideo(db, { targetId: matchId, mediaId }) {
  const items = db.collection("media").where("matchId", "==", matchId);
  const videos = await items.where("kind", "==", "video").limit(1).get();
  if (videos.docs.some((video) => video.id !== mediaId)) {
    throw notPossibleNow("La partita ha già un video: toglilo dalla vendita per sostituirlo.");
  }
}

export async function requireMediaOwner(db, matchId, editorId) {
  const match = await readEntity({ db }, "match", matchId);
  requireOwner(match.mediaOwnerId, editorId);
}
