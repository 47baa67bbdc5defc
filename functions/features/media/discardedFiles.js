import pMap from "p-map";
import { deletePicture } from "../../storage/pictures.js";

const FILES_AT_ONCE = { concurrency: 8, stopOnError: false };

function notesOf(db) {
  return db.collection("discardedFiles");
}

async function deleteFiles(context, noteRef, { pictureUrls, keys }) {
  await pMap(pictureUrls, (url) => deletePicture(context, url), FILES_AT_ONCE);
  await pMap(keys, (key) => context.fileStore.remove(key), FILES_AT_ONCE);
  await noteRef.delete();
}

/** Has the commit delete public pictures and private files. A note lists them until they are gone. */
export function discardFiles(store, { pictureUrls = [], keys = [] }) {
  if (pictureUrls.length + keys.length === 0) return;
  const noteRef = notesOf(store.db).doc();
  const note = { pictureUrls, keys };
  store.writer.create(noteRef, note);
  store.refreshAfterCommit(noteRef.path, (context) => deleteFiles(context, noteRef, note));
}

/** Deletes what a migration has noted, and what a function could not delete before it ended. */
export async function deleteDiscardedFiles(context) {
  const { docs } = await notesOf(context.db).get();
  await pMap(docs, (note) => deleteFiles(context, note.ref, note.data()), FILES_AT_ONCE);
}
