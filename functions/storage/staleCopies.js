import { FieldValue, GrpcStatus } from "firebase-admin/firestore";
import pMap from "p-map";
import { copyCompetition, copyPlayer, copyTeam } from "./copies.js";
import { deletePicture } from "./pictures.js";
import { replaceFormerId } from "./replaceFormerId.js";

const COPIERS = { competition: copyCompetition, team: copyTeam, player: copyPlayer };

function staleCopiesRef(db, kind, id) {
  return db.collection("staleCopies").doc(`${kind}-${id}`);
}

/**
 * Does what a note in `staleCopies` asks for, and deletes it. The precondition keeps the note of a
 * newer change, which that change's own refresh removes.
 */
export async function refreshCopies(context, note) {
  const { kind, id, formerIds = [], discardedPictureUrls = [] } = note.data();
  for (const formerId of formerIds) await replaceFormerId(context, formerId);
  await COPIERS[kind](context, id);
  for (const url of discardedPictureUrls) await deletePicture(context, url);
  try {
    await note.ref.delete({ lastUpdateTime: note.updateTime });
  } catch (error) {
    if (error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
  }
}

/** Has the commit refresh an entity's copies, if this or an earlier change left them stale. */
export function refreshCopiesAfterCommit(store, kind, id) {
  const noteRef = staleCopiesRef(store.db, kind, id);
  store.refreshAfterCommit(noteRef.path, async (context) => {
    const note = await noteRef.get();
    if (note.exists) await refreshCopies(context, note);
  });
}

/**
 * Notes that the copies of a "competition", "team" or "player" are out of date, and which of its
 * pictures must go. The commit then sees to both.
 */
export function markCopiesStale(store, kind, id, discardedPictureUrl = null) {
  // Firestore keeps the update time of a document that a write leaves as it was: hence the count.
  const note = { kind, id, changeCount: FieldValue.increment(1) };
  if (discardedPictureUrl) note.discardedPictureUrls = FieldValue.arrayUnion(discardedPictureUrl);
  store.writer.set(staleCopiesRef(store.db, kind, id), note, { merge: true });
  refreshCopiesAfterCommit(store, kind, id);
}

/** Notes that other documents still name a player by `formerId`. The commit then sees to them. */
export function markIdStale(store, playerId, formerId) {
  const note = { formerIds: FieldValue.arrayUnion(formerId) };
  markCopiesStale(store, "player", playerId);
  store.writer.set(staleCopiesRef(store.db, "player", playerId), note, { merge: true });
}

/** Finishes the work of a function that died between storing a change and copying it. */
export async function refreshStaleCopies(context) {
  const notes = await context.db.collection("staleCopies").get();
  await pMap(notes.docs, (note) => refreshCopies(context, note), {
    concurrency: 1,
    stopOnError: false,
  });
}
