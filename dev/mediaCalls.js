import { httpBytes } from "./httpBytes.js";
import { randomId } from "./newsroomCalls.js";

/** Asks for an upload address as the app does, and gives `{ id, url }`. */
export async function startUpload(editor, kind, targetId, size) {
  const upload = { id: randomId(), kind, targetId, size, hasConsent: true };
  const { url } = await editor.call("media.startUpload", upload);
  return { ...upload, url };
}

/** Uploads a file from start to finish, and gives the id of the item that it became. */
export async function upload(editor, kind, targetId, bytes) {
  const { id, url } = await startUpload(editor, kind, targetId, bytes.length);
  await httpBytes(url, { method: "PUT", bytes });
  const { mediaId } = await editor.call("media.finishUpload", { id });
  return mediaId;
}
