import { readAll, readQuery } from "../../lib/documents.js";
import { originalRef, removedPhotoRef } from "./references.js";

// Release 1.0.0 gave a photo a random id, and kept no hash of its file. A file always becomes the
// same JPEG, so `unhashedPhotos` notes that JPEG's size, and the few that share one are compared.

async function isSamePhoto({ db, fileStore }, id, jpeg) {
  const [original, removal] = await readAll(db, [originalRef(db, id), removedPhotoRef(db, id)]);
  // Of one that was removed for everyone, only the size is left to go by.
  if (!original) return removal !== null;
  return jpeg.equals(await fileStore.read(original.key, { start: 0, length: jpeg.length }));
}

/** The id under which release 1.0.0 stored this very JPEG for a match, or null. */
export async function unhashedIdOf(context, matchId, jpeg) {
  const ofMatch = context.db.collection("unhashedPhotos").where("matchId", "==", matchId);
  for (const { id } of await readQuery(ofMatch.where("size", "==", jpeg.length))) {
    if (await isSamePhoto(context, id, jpeg)) return id;
  }
  return null;
}
