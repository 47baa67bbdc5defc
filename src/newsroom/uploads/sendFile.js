import { invalidInput, notPossibleNow } from "../../../functions/domain/refusal.js";
import { parseInput } from "../../../functions/domain/schema.js";
import { uploadSchema } from "../../../functions/domain/shop/media.js";
import { MINUTE } from "../../../functions/domain/time.js";
import { erase } from "../../../functions/domain/video/erasures.js";
import { inspectVideo, requirePictures } from "../../../functions/domain/video/inspectVideo.js";
import { Unreachable } from "../../lib/errors.js";

// The file store can take minutes to join the parts of a whole match.
const FINISH_TIMEOUTS = { picture: 2 * MINUTE, video: 9 * MINUTE };

async function readablePhoto(files, file) {
  try {
    return await files.convertPhoto(file);
  } catch {
    throw invalidInput("Il file non è una foto, oppure è danneggiato.");
  }
}

async function requireAccepted(transfer) {
  const status = await transfer.catch((error) => {
    throw new Unreachable(error);
  });
  if (status >= 500) throw new Unreachable(new Error(`The file store answered ${status}.`));
  if (status >= 300) throw notPossibleNow(`L'archivio ha rifiutato il file (errore ${status}).`);
}

function requireNotCancelled(signal) {
  if (signal?.aborted) throw notPossibleNow("Il caricamento è stato annullato.");
}

async function sendPicture({ call, files }, upload, pickedFile, options) {
  const file = await readablePhoto(files, pickedFile);
  try {
    const input = parseInput(uploadSchema, { ...upload, size: file.size, md5: files.md5Of(file) });
    const { url, isRepeat } = await call("media.startUpload", input);
    if (isRepeat) return { isRepeat };
    if (url) await requireAccepted(files.upload(file, url, options));
  } finally {
    if (file.uri !== pickedFile.uri) files.discard(file);
  }
  requireNotCancelled(options.signal);
  return call("media.finishUpload", { id: upload.id }, { timeout: FINISH_TIMEOUTS.picture });
}

// The place where it was filmed is erased from each part as it is read, so it never leaves the phone.
async function sendVideo({ call, files }, upload, file, { onProgress, signal }) {
  const input = parseInput(uploadSchema, { ...upload, size: file.size });
  const video = await inspectVideo((range) => files.read(file, range), file.size);
  requirePictures(video);

  async function sendParts({ parts, missingBytes }) {
    let sentBytes = file.size - missingBytes;
    for (const part of parts) {
      requireNotCancelled(signal);
      const bytes = await files.read(file, part);
      erase(bytes, part, video.erasures);
      const report = (progress) => onProgress((sentBytes + progress * part.length) / file.size);
      await requireAccepted(files.uploadBytes(bytes, part.url, { onProgress: report, signal }));
      report(1);
      sentBytes += part.length;
    }
  }

  let missing = await call("media.startUpload", input);
  while (missing.parts.length > 0) {
    await sendParts(missing);
    requireNotCancelled(signal);
    missing = await call("media.startUpload", input);
  }
  requireNotCancelled(signal);
  onProgress(1);
  return call("media.finishUpload", { id: upload.id }, { timeout: FINISH_TIMEOUTS.video });
}

/**
 * Sends a picked file straight to the file store, then has the server check and publish it. Sending
 * the same `upload.id` again sends only what is missing. `options` is `{ onProgress, signal }`.
 * The reply has `isRepeat` if the photo was already on sale.
 */
export async function sendFile(services, upload, file, options = {}) {
  if (!services.files.exists(file)) {
    throw invalidInput("Il file non è più sul telefono. Sceglilo di nuovo.");
  }
  const send = upload.kind === "video" ? sendVideo : sendPicture;
  return send(services, upload, file, options);
}
