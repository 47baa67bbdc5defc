import { httpBytes } from "./httpBytes.js";
import { randomId } from "./newsroomCalls.js";

/** Starts an upload as the app does, and gives its input with a picture's `url` or a video's `parts`. */
export async function startUpload(editor, kind, targetId, size, options) {
  const input = { id: randomId(), kind, targetId, size, hasConsent: true, ...options };
  return { ...input, ...(await editor.call("media.startUpload", input)) };
}

export async function sendPart({ url, start, length }, file) {
  const bytes = file.subarray(start, start + length);
  const { status } = await httpBytes(url, { method: "PUT", bytes });
  if (status !== 200) throw new Error(`The file store answered ${status}.`);
}

/** Starts an upload and sends all its bytes, but does not finish it. */
export async function sendUpload(editor, kind, targetId, bytes, options) {
  const started = await startUpload(editor, kind, targetId, bytes.length, options);
  if (started.url) await httpBytes(started.url, { method: "PUT", bytes });

  let parts = started.parts ?? [];
  while (parts.length > 0) {
    for (const part of parts) await sendPart(part, bytes);
    ({ parts } = await editor.call("media.startUpload", started));
  }
  return started;
}

/** Uploads a file from start to finish, and gives the id of the item that it became. */
export async function upload(editor, kind, targetId, bytes, options) {
  const { id } = await sendUpload(editor, kind, targetId, bytes, options);
  const { mediaId } = await editor.call("media.finishUpload", { id });
  return mediaId;
}
