import { notFound } from "../../domain/refusal.js";
import { ADDRESS_LIFETIMES, partsOf } from "../../domain/shop/media.js";
import { derivedId } from "../../lib/derivedId.js";
import { incomingKeyOf, uploadRef } from "./references.js";
import { removeUnusedVideo } from "./videoFiles.js";

// Few enough for a poor connection to send before their addresses run out.
const PARTS_SIGNED_AT_ONCE = 8;

/** Whether there is such an upload, and it has neither expired nor been cancelled. */
export function isKept(upload, now) {
  return upload !== null && upload.keptUntil > now;
}

export function uploadExpired() {
  return notFound("Il caricamento è scaduto. Riprova.");
}

/** A part's address stops working once the parts are joined, so a video is sent to where it stays. */
export function videoKeyOf({ id, createdAt }) {
  return `originals/${derivedId(id, createdAt)}.mp4`;
}

/** A picture is sent whole. Its `url` is null once it has arrived. */
const pictureTransfer = {
  nothingToSend: { url: null },

  async signMissing(context, upload) {
    if (await pictureTransfer.collect(context, upload)) return pictureTransfer.nothingToSend;
    const validity = { issuedAt: context.now(), lifetime: ADDRESS_LIFETIMES.upload };
    const terms = { size: upload.size, ...validity };
    return { url: await context.fileStore.signUpload(incomingKeyOf(upload.id), terms) };
  },

  async collect({ fileStore }, { id, size }) {
    return (await fileStore.sizeOf(incomingKeyOf(id))) === size;
  },
};

async function isJoined(fileStore, upload) {
  return (await fileStore.sizeOf(videoKeyOf(upload))) === upload.size;
}

// The file server says which parts it has. If it has forgotten the upload, that starts again.
async function findMissingParts({ db, fileStore }, upload) {
  const target = { key: videoKeyOf(upload), partsId: upload.partsId };
  const arrivedNumbers = target.partsId ? await fileStore.listParts(target) : null;
  if (arrivedNumbers === null) {
    target.partsId = await fileStore.startParts(target.key);
    await uploadRef(db, upload.id).update({ partsId: target.partsId });
  }
  const arrived = new Set(arrivedNumbers);
  return { target, missing: partsOf(upload.size).filter(({ number }) => !arrived.has(number)) };
}

/** A video is sent in `parts`, and the phone asks for the next few until none is missing. */
const videoTransfer = {
  nothingToSend: { parts: [], missingBytes: 0 },

  async signMissing(context, upload) {
    const { fileStore, now } = context;
    if (await isJoined(fileStore, upload)) return videoTransfer.nothingToSend;

    const { target, missing } = await findMissingParts(context, upload);
    const validity = { issuedAt: now(), lifetime: ADDRESS_LIFETIMES.part };
    const parts = [];
    for (const part of missing.slice(0, PARTS_SIGNED_AT_ONCE)) {
      parts.push({ ...part, url: await fileStore.signPart(target, part, validity) });
    }
    return { parts, missingBytes: missing.reduce((sum, { length }) => sum + length, 0) };
  },

  async collect(context, upload) {
    if (await isJoined(context.fileStore, upload)) return true;
    const { target, missing } = await findMissingParts(context, upload);
    if (missing.length > 0) return false;
    await context.fileStore.joinParts(target);
    return isJoined(context.fileStore, upload);
  },
};

/**
 * How an upload's bytes reach the file server. `signMissing` gives the addresses for what has not
 * arrived, and `collect` says whether the whole file is now there.
 */
export function transferOf({ kind }) {
  return kind === "video" ? videoTransfer : pictureTransfer;
}

/** Deletes whatever an upload left on the file server that did not go on sale. */
export async function removeLeftovers(context, upload) {
  await context.fileStore.remove(incomingKeyOf(upload.id));
  if (upload.kind === "video") await removeUnusedVideo(context, videoKeyOf(upload));
}
