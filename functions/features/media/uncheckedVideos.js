import pMap from "p-map";
import { requireData } from "../../lib/documents.js";
import { originalRef } from "./references.js";
import { removeUnusedVideo, withoutLocation } from "./videoFiles.js";

// A migration cannot change files. It notes in `uncheckedVideos` each one that may hold a location.

async function switchToCleanCopy({ db, fileStore }, mediaId, key) {
  const video = await withoutLocation(fileStore, key);
  await db.runTransaction(async (transaction) => {
    const original = await transaction.get(originalRef(db, mediaId));
    if (original.get("key") === key) transaction.update(original.ref, { key: video.key });
  });
}

async function clean(context, note) {
  const key = note.get("key");
  const original = await originalRef(context.db, note.id).get();
  if (original.get("key") === key) await switchToCleanCopy(context, note.id, key);
  await removeUnusedVideo(context, key);
  await note.ref.delete();
}

/** The key of a video's file, which is cleaned first if the schedule has not reached it. */
export async function checkedKeyOf(context, mediaId) {
  const note = await context.db.collection("uncheckedVideos").doc(mediaId).get();
  if (note.exists) await clean(context, note);
  const original = await originalRef(context.db, mediaId).get();
  return requireData(original, "Questo video non è più disponibile.").key;
}

export async function cleanUncheckedVideos(context) {
  const notes = await context.db.collection("uncheckedVideos").get();
  await pMap(notes.docs, (note) => clean(context, note), { concurrency: 1, stopOnError: false });
}
