import { currentUpdatesOf } from "../domain/match/commentary.js";
import { indexText } from "./textIndex.js";

export function commentaryRef(db, matchId) {
  return db.collection("commentaries").doc(matchId);
}

export function indexCommentary(store, { matchId, updates }) {
  indexText(store, "commentary", matchId, { texts: updates.map(({ text }) => text) });
}

/** A match's updates, in the order of writing. With none, it costs no read. */
export async function readUpdates(db, { match, record }) {
  if (!match.commentary?.count) return [];
  const snapshot = await commentaryRef(db, match.id).get();
  return currentUpdatesOf(snapshot.get("updates") ?? [], record);
}
