import { createHash, randomUUID } from "node:crypto";
import { invalidInput, Refusal } from "../../domain/refusal.js";
import { MATCH_VIDEO, PHOTO_PACKS } from "../../domain/shop/products.js";
import { requirePictures } from "../../domain/video/inspectVideo.js";
import { commitTransaction } from "../../lib/commit.js";
import { readAll } from "../../lib/documents.js";
import { readEntity } from "../../lib/entities.js";
import { publishPicture } from "../../storage/pictures.js";
import { discardFiles } from "./discardedFiles.js";
import { processPhoto } from "./images.js";
import { alreadyHasVideo, photoIdOf, refreshPhotosPublishedAt, videoIdOf } from "./matchMedia.js";
import { incomingKeyOf, itemRef, originalRef, removedPhotoRef, uploadRef } from "./references.js";
import { isKept, uploadExpired, videoKeyOf } from "./transfers.js";
import { unhashedIdOf } from "./unhashedPhotos.js";
import { withoutLocation } from "./videoFiles.js";

// While the file was worked on, its upload may have been cancelled or its match deleted.
async function readStored(store, { id, targetId }, mediaId) {
  const { db, reader } = store;
  const references = [uploadRef(db, id), itemRef(db, mediaId), originalRef(db, mediaId)];
  const [upload, item, original] = await readAll(reader, references);
  if (!isKept(upload, store.now())) throw uploadExpired();
  const match = await readEntity(store, "match", targetId);
  return { upload, item, original, match };
}

/** Writes an item, and its original in place of any that buyers hold under that id. */
function storeItem(store, { upload, original }, { key, ...details }) {
  const { db, writer } = store;
  const { kind, targetId: matchId, ownerId, createdAt, pickedAt } = upload;
  const consent = { confirmedBy: ownerId, confirmedAt: createdAt };
  const item = { matchId, kind, createdAt: pickedAt, ...details };

  writer.update(uploadRef(db, upload.id), { isFinished: true, mediaId: item.id });
  writer.set(itemRef(db, item.id), item);
  writer.set(originalRef(db, item.id), { matchId, kind, key, consent });
  if (original) discardFiles(store, { keys: [original.key] });
  return item;
}

async function storePhotoFiles(context, upload) {
  const { fileStore } = context;
  const bytes = await fileStore.read(incomingKeyOf(upload.id), { start: 0, length: upload.size });
  const { original, width, height, preview, thumbnail } = await processPhoto(bytes);
  const earlierId = await unhashedIdOf(context, upload.targetId, original);

  const key = `originals/${randomUUID()}.jpg`;
  await fileStore.write(key, original);
  return {
    id: earlierId ?? photoIdOf(upload.targetId, createHash("md5").update(bytes).digest("hex")),
    key,
    productId: PHOTO_PACKS[0].id,
    previewUrl: await publishPicture(context, preview),
    thumbnailUrl: await publishPicture(context, thumbnail),
    size: original.length,
    width,
    height,
  };
}

function discardPhotoFiles(store, { key, previewUrl, thumbnailUrl }) {
  discardFiles(store, { keys: [key], pictureUrls: [previewUrl, thumbnailUrl] });
}

export async function putPhotoOnSale(context, upload) {
  const photo = await storePhotoFiles(context, upload);

  async function storeUnlessOnSale(store) {
    const stored = await readStored(store, upload, photo.id);
    if ((await store.reader.get(removedPhotoRef(store.db, photo.id))).exists) {
      throw invalidInput("Questa foto è stata rimossa per tutti e non può tornare in vendita.");
    }
    if (stored.upload.isFinished || stored.item) discardPhotoFiles(store, photo);
    else storeItem(store, stored, photo);
    if (!stored.match.photosPublishedAt) {
      store.refreshAfterCommit("photos", () => refreshPhotosPublishedAt(context, upload.targetId));
    }
    return { mediaId: photo.id, isRepeat: stored.item !== null && !stored.upload.isFinished };
  }

  try {
    return await commitTransaction(context, storeUnlessOnSale);
  } catch (error) {
    if (error instanceof Refusal) {
      await commitTransaction(context, (store) => discardPhotoFiles(store, photo));
    }
    throw error;
  }
}

export async function putVideoOnSale(context, upload) {
  const { db, fileStore } = context;
  const checked = await withoutLocation(fileStore, videoKeyOf(upload));
  requirePictures(checked);
  const video = {
    id: await videoIdOf(db, upload.targetId),
    key: checked.key,
    productId: MATCH_VIDEO.id,
    previewUrl: null,
    thumbnailUrl: null,
    size: upload.size,
    duration: checked.duration,
  };
  const purchasesOfIt = db.collection("purchases").where("mediaIds", "array-contains", video.id);

  await commitTransaction(context, async (store) => {
    const stored = await readStored(store, upload, video.id);
    if (stored.upload.isFinished) return;
    if (stored.item && !upload.isReplacement) throw alreadyHasVideo();

    const purchases = await store.reader.get(purchasesOfIt);
    const item = storeItem(store, stored, video);
    for (const { ref } of purchases.docs) store.writer.update(ref, { items: [item] });
  });
  return { mediaId: video.id };
}
