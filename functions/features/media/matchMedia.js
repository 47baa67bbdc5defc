import { notPossibleNow } from "../../domain/refusal.js";
import { requireData } from "../../lib/documents.js";
import { requireOwner } from "../../lib/guards.js";

export async function requireNoOtherVideo(db, { targetId: matchId, mediaId }) {
  const items = db.collection("media").where("matchId", "==", matchId);
  const videos = await items.where("kind", "==", "video").limit(1).get();
  if (videos.docs.some((video) => video.id !== mediaId)) {
    throw notPossibleNow("La partita ha già un video: toglilo dalla vendita per sostituirlo.");
  }
}

export async function requireMediaOwner(db, matchId, editorId) {
  const snapshot = await db.collection("matches").doc(matchId).get();
  requireOwner(requireData(snapshot, "Questa partita non esiste più.").mediaOwnerId, editorId);
}
