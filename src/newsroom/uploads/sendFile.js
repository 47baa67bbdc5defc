import { uploadSchema } from "../../../functions/domain/shop/media.js";
import { invalidInput, notPossibleNow } from "../../../functions/domain/refusal.js";
import { parseInput } from "../../../functions/domain/schema.js";
import { MINUTE } from "../../../functions/domain/time.js";

// The file store takes minutes to copy a whole match.
const FINISH_TIMEOUTS = { picture: 2 * MINUTE, video: 9 * MINUTE };

async function readablePhoto(files, file) {
  try {
    return await files.convertPhoto(file);
  } catch {
    throw invalidInput("Il file non è una foto, oppure è danneggiato.");
  }
}

async function transfer(files, file, url, options) {
  try {
    await files.upload(file, url, options);
  } catch {
    throw notPossibleNow("Il caricamento si è interrotto. Controlla la connessione e riprova.");
  }
}

/**
 * Sends a picked file straight to the file store, then has the server check and publish it.
 * Sending the same `upload.id` again never publishes it twice. `options` is `{ onProgress, signal }`.
 */
export async function sendFile({ call, files }, upload, pickedFile, options) {
  const isVideo = upload.kind === "video";
  const file = isVideo ? pickedFile : await readablePhoto(files, pickedFile);
  const input = parseInput(uploadSchema, { ...upload, size: file.size });

  const { url } = await call("media.startUpload", input);
  if (url) await transfer(files, file, url, options);
  if (options?.signal.aborted) throw notPossibleNow("Il caricamento è stato annullato.");

  const timeout = isVideo ? FINISH_TIMEOUTS.video : FINISH_TIMEOUTS.picture;
  await call("media.finishUpload", { id: upload.id }, { timeout });
  files.discard(pickedFile);
  files.discard(file);
}
