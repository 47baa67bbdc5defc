import { randomUUID } from "node:crypto";
import { Refusal } from "../../domain/refusal.js";
import { MATCH_VIDEO, PHOTO_PACKS } from "../../domain/shop/products.js";
import { readEntity } from "../../lib/entities.js";
import { deletePicture, publishPicture } from "../../storage/pictures.js";
import { processPhoto } from "./images.js";
import { requireNoOtherVideo } from "./matchMedia.js";
import { incomingKeyOf, itemRef, originalRef, uploadRef } from "./references.js";
import { inspectVideo } from "./videos.js";

async function discardFiles(context, key, { previewUrl, thumbnailUrl }) {
  await context.fileStore.remove(key);
  await deletePicture(context, previewUrl);
  await deletePicture(context, thumbnailUrl);
}

async function storeItem(context, upload, key, details) {
  const { db } = context;
  const { id, mediaId, kind, targetId: matchId, ownerId, createdAt } = upload;
  const consent = { confirmedBy: ownerId, confirmedAt: createdAt };

  async function store(transaction) {
    const current = await transaction.get(uploadRef(db, id));
    if (current.get("isFinished")) return false;
    // The match may have been deleted while the file was worked on.
    await readEntity({ db, reader: transaction }, "match", matchId);
    transaction.update(current.ref, { isFinished: true });
    transaction.create(itemRef(db, mediaId), { id: mediaId, matchId, kind, createdAt, ...details });
    transaction.create(originalRef(db, mediaId), { matchId, kind, key, consent });
    return true;
  }

  try {
    const isStored = await db.runTransaction(store);
    // A repeat of this call got there first, with files of its own.
    if (!isStored) await discardFiles(context, key, details);
  } catch (error) {
    if (error instanceof Refusal) await discardFiles(context, key, details);
    throw error;
  }
}

export async function putPhotoOnSale(context, upload) {
  const { fileStore } = context;
  const bytes = await fileStore.read(incomingKeyOf(upload.id), { start: 0, length: upload.size });
  const { original, width, height, preview, thumbnail } = await processPhoto(bytes);

  const key = `originals/${randomUUID()}.jpg`;
  await fileStore.write(key, original);
  await storeItem(context, upload, key, {
    productId: PHOTO_PACKS[0].id,
    previewUrl: await publishPicture(context, preview),
    thumbnailUrl: await publishPicture(context, thumbnail),
    size: original.length,
    width,
    height,
  });
}

/** The upload address may still work, so the store copies the video first and the copy is checked. */
export async function putVideoOnSale(context, upload) {
  const { fileStore } = context;
  const key = `originals/${randomUUID()}.mp4`;
  await fileStore.copy(incomingKeyOf(upload.id), key);

  let video;
  try {
    video = await inspectVideo((range) => fileStore.read(key, range), upload.size);
    // The copy can take minutes.
    await requireNoOtherVideo(context.db, upload);
  } catch (error) {
    await fileStore.remove(key);
    throw error;
  }
  await storeItem(context, upload, key, {
    productId: MATCH_VIDEO.id,
    previewUrl: null,
    thumbnailUrl: null,
    size: upload.size,
    duration: video.duration,
  });
}
