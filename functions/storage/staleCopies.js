import { FieldValue, GrpcStatus } from "firebase-admin/firestore";
import pMap from "p-map";
import { copyCompetition, copyPlayer, copyTeam } from "./copies.js";
import { deletePicture } from "./pictures.js";

function staleCopiesRef(db, kind, id) {
  return db.collection("staleCopies").doc(`${kind}-${id}`);
}

/**
 * Notes that the copies of a "competition", "team" or "player" are out of date, and which of its
 * pictures must go. Write it with the change, and call `refreshCopies` once that is committed.
 */
export function markCopiesStale({ db, writer }, kind, id, discardedPictureUrl = null) {
  // Firestore keeps the update time of a document that a write leaves as it was: hence the count.
  const note = { kind, id, changeCount: FieldValue.increment(1) };
  if (discardedPictureUrl) note.discardedPictureUrls = FieldValue.arrayUnion(discardedPictureUrl);
  writer.set(staleCopiesRef(db, kind, id), note, { merge: true });
}

const COPIERS = { competition: copyCompetition, team: copyTeam, player: copyPlayer };

// The precondition keeps the note of a newer change, which that change's own refresh removes.
async function settle(context, note) {
  const { kind, id, discardedPictureUrls = [] } = note.data();
  await COPIERS[kind](context, id);
  for (const url of discardedPictureUrls) await deletePicture(context, url);
  try {
    await note.ref.delete({ lastUpdateTime: note.updateTime });
  } catch (error) {
    if (error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
  }
}

/** Brings the copies of an entity up to date, if they were marked as stale. */
export async function refreshCopies(context, kind, id) {
  const note = await staleCopiesRef(context.db, kind, id).get();
  if (note.exists) await settle(context, note);
}

/** Finishes the work of a function that died between storing a change and copying it. */
export async function refreshStaleCopies(context) {
  const notes = await context.db.collection("staleCopies").get();
  await pMap(notes.docs, (note) => settle(context, note), { concurrency: 1, stopOnError: false });
}
