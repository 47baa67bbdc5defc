/** Public, and there only while the item is on sale. */
export function itemRef(db, mediaId) {
  return db.collection("media").doc(mediaId);
}

/** Server-only: where an item's original lives. */
export function originalRef(db, mediaId) {
  return db.collection("mediaOriginals").doc(mediaId);
}

/** Marks a photo that was removed for everyone, so that its file cannot go on sale again. */
export function removedPhotoRef(db, mediaId) {
  return db.collection("removedPhotos").doc(mediaId);
}

export function uploadRef(db, uploadId) {
  return db.collection("mediaUploads").doc(uploadId);
}

export function orderRef(db, orderId) {
  return db.collection("mediaOrders").doc(orderId);
}

export function purchaseRef(db, purchaseId) {
  return db.collection("purchases").doc(purchaseId);
}

export function creditRef(db, creditId) {
  return db.collection("credits").doc(creditId);
}

/** Where the private thumbnail of a photo that is off sale is kept. */
export function thumbnailKeyOf(mediaId) {
  return `thumbnails/${mediaId}.webp`;
}

/** The only place that an upload address can write. Nothing is ever served from it. */
export function incomingKeyOf(uploadId) {
  return `incoming/${uploadId}`;
}
