import { randomUUID } from "node:crypto";
import pMap from "p-map";
import { invalidInput, notPossibleNow } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { ADDRESS_LIFETIMES, uploadSchema } from "../../domain/shop/media.js";
import { DAY } from "../../domain/time.js";
import { dataOf, requireData } from "../../lib/documents.js";
import { requireEditor, requireOwner } from "../../lib/guards.js";
import { requireEmblemTarget, showEmblem } from "./emblems.js";
import { requireMediaOwner, requireNoOtherVideo } from "./matchMedia.js";
import { putPhotoOnSale, putVideoOnSale } from "./putOnSale.js";
import { incomingKeyOf, uploadRef } from "./references.js";

const FINISHERS = {
  photo: putPhotoOnSale,
  video: putVideoOnSale,
  crest: showEmblem,
  playerPhoto: showEmblem,
};

const finishSchema = z.object({ id: idSchema });

async function requireTarget(db, upload) {
  const { kind, targetId, ownerId } = upload;
  if (kind === "photo" || kind === "video") await requireMediaOwner(db, targetId, ownerId);
  else await requireEmblemTarget(db, upload);
  if (kind === "video") await requireNoOtherVideo(db, upload);
}

function requireSameUpload(stored, asked) {
  if (Object.keys(asked).some((field) => stored[field] !== asked[field])) {
    throw invalidInput("Questo caricamento riguarda un altro file. Scegli di nuovo il file.");
  }
}

async function hasArrived(fileStore, { id, size }) {
  return (await fileStore.sizeOf(incomingKeyOf(id))) === size;
}

/** Gives the address to send a file to, or a null `url` when an earlier try already sent it. */
export async function startUpload(context, request) {
  const { db, fileStore, now } = context;
  const ownerId = await requireEditor(context, request);
  const { id, kind, targetId, size } = parseInput(uploadSchema, request.data);
  const upload = { kind, targetId, size, ownerId };

  const stored = dataOf(await uploadRef(db, id).get());
  if (stored) requireSameUpload(stored, upload);
  if (stored?.isFinished) return { url: null };
  await requireTarget(db, upload);
  if (stored && (await hasArrived(fileStore, stored))) return { url: null };

  if (!stored) {
    const record = { ...upload, mediaId: randomUUID(), createdAt: now(), isFinished: false };
    await uploadRef(db, id).set(record);
  }
  const terms = { size, issuedAt: now(), lifetime: ADDRESS_LIFETIMES.upload };
  return { url: await fileStore.signUpload(incomingKeyOf(id), terms) };
}

/** Checks the file that arrived, then puts it on sale or on show. */
export async function finishUpload(context, request) {
  const { db, fileStore } = context;
  const editorId = await requireEditor(context, request);
  const { id } = parseInput(finishSchema, request.data);

  const upload = requireData(await uploadRef(db, id).get(), "Il caricamento è scaduto. Riprova.");
  requireOwner(upload.ownerId, editorId);
  if (upload.isFinished) return { mediaId: upload.mediaId };
  await requireTarget(db, upload);
  if (!(await hasArrived(fileStore, upload))) {
    throw notPossibleNow("Il caricamento si è interrotto prima della fine. Riprova.");
  }

  await FINISHERS[upload.kind](context, upload);
  await fileStore.remove(incomingKeyOf(id));
  return { mediaId: upload.mediaId };
}

/** Removes what was sent and never finished, refused, or sent again after it finished. */
export async function sweepUploads({ db, fileStore, now }) {
  const oldUploads = db.collection("mediaUploads").where("createdAt", "<", now() - 2 * DAY);
  const { docs } = await oldUploads.get();

  async function sweep({ id, ref }) {
    await fileStore.remove(incomingKeyOf(id));
    await ref.delete();
  }
  await pMap(docs, sweep, { concurrency: 16 });
}
