import pMap from "p-map";
import { invalidInput, notPossibleNow } from "../../domain/refusal.js";
import { idInputSchema, parseInput } from "../../domain/schema.js";
import { uploadSchema } from "../../domain/shop/media.js";
import { DAY } from "../../domain/time.js";
import { dataOf, readQuery } from "../../lib/documents.js";
import { requireEditor, requireOwner } from "../../lib/guards.js";
import { requireEmblemTarget, showEmblem } from "./emblems.js";
import { alreadyHasVideo, photoIdOf, requireMediaOwner, videoIdOf } from "./matchMedia.js";
import { putPhotoOnSale, putVideoOnSale } from "./putOnSale.js";
import { itemRef, uploadRef } from "./references.js";
import { isKept, removeLeftovers, transferOf, uploadExpired } from "./transfers.js";

// Counted from the last time that the phone asked for an address. A TTL policy would not do: it
// would delete the record and leave the files.
const KEPT_FOR = 2 * DAY;

const FINISHERS = {
  photo: putPhotoOnSale,
  video: putVideoOnSale,
  crest: showEmblem,
  playerPhoto: showEmblem,
};

async function isOnSale(db, mediaId) {
  return (await itemRef(db, mediaId).get()).exists;
}

async function requireTarget(db, upload) {
  const { kind, targetId, ownerId, isReplacement } = upload;
  if (kind === "photo" || kind === "video") await requireMediaOwner(db, targetId, ownerId);
  else await requireEmblemTarget(db, upload);

  const mustBeFirst = kind === "video" && !isReplacement;
  if (mustBeFirst && (await isOnSale(db, await videoIdOf(db, targetId)))) throw alreadyHasVideo();
}

function requireSameUpload(stored, asked) {
  if (Object.keys(asked).some((field) => stored[field] !== asked[field])) {
    throw invalidInput("Questo caricamento riguarda un altro file. Scegli di nuovo il file.");
  }
}

async function deleteUpload(context, upload) {
  await removeLeftovers(context, upload);
  await uploadRef(context.db, upload.id).delete();
}

async function readUnlessExpired(context, id) {
  const upload = dataOf(await uploadRef(context.db, id).get());
  if (isKept(upload, context.now())) return upload;
  if (upload) await deleteUpload(context, upload);
  return null;
}

/** Starts or resumes an upload: gives the addresses for what the file server does not have yet. */
export async function startUpload(context, request) {
  const { db, now } = context;
  const ownerId = await requireEditor(context, request);
  const input = parseInput(uploadSchema, request.data);
  const { id, kind, targetId, size, md5 } = input;
  const asked = { kind, targetId, size, ownerId, isReplacement: Boolean(input.isReplacement) };

  const stored = await readUnlessExpired(context, id);
  if (stored) requireSameUpload(stored, asked);
  if (stored?.isFinished) return transferOf(asked).nothingToSend;
  await requireTarget(db, asked);
  if (kind === "photo" && md5 && (await isOnSale(db, photoIdOf(targetId, md5)))) {
    return { url: null, isRepeat: true };
  }

  const record = {
    ...asked,
    partsId: null,
    mediaId: null,
    isFinished: false,
    pickedAt: input.pickedAt ?? now(),
    createdAt: now(),
    keptUntil: now() + KEPT_FOR,
  };
  if (stored) await uploadRef(db, id).update({ keptUntil: record.keptUntil });
  else await uploadRef(db, id).create(record);
  return transferOf(asked).signMissing(context, stored ?? { id, ...record });
}

/** Checks the file that arrived, then puts it on sale or on show. */
export async function finishUpload(context, request) {
  const editorId = await requireEditor(context, request);
  const { id } = parseInput(idInputSchema, request.data);

  const upload = await readUnlessExpired(context, id);
  if (!upload) throw uploadExpired();
  requireOwner(upload.ownerId, editorId);
  if (upload.isFinished) return { mediaId: upload.mediaId };
  await requireTarget(context.db, upload);
  if (!(await transferOf(upload).collect(context, upload))) {
    throw notPossibleNow("Il caricamento si è interrotto prima della fine. Riprova.");
  }

  const reply = await FINISHERS[upload.kind](context, upload);
  await removeLeftovers(context, upload);
  return { mediaId: null, ...reply };
}

export async function cancelUpload(context, request) {
  const editorId = await requireEditor(context, request);
  const { id } = parseInput(idInputSchema, request.data);

  const upload = await readUnlessExpired(context, id);
  if (!upload) return;
  requireOwner(upload.ownerId, editorId);
  // Expired first, so that a finish which is running now cannot put a deleted file on sale.
  await uploadRef(context.db, id).update({ keptUntil: 0 });
  await deleteUpload(context, upload);
}

/** Deletes expired uploads, with whatever they left on the file server. */
export async function sweepUploads(context) {
  const expired = context.db.collection("mediaUploads").where("keptUntil", "<", context.now());
  await pMap(await readQuery(expired), (upload) => deleteUpload(context, upload), {
    concurrency: 16,
    stopOnError: false,
  });
}
