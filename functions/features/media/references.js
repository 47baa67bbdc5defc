/** Public, and there only while the item is on sale. */
export function itemRef(db, mediaId) {
  return db.collection("media").doc(mediaId);
}

/** Server-only: where an item's original lives. */
export function originalRef(db, mediaId) {
  return db.collection("mediaOriginals").doc(mediaId);
}

export function uploadRef(db, uploadId) {
  return db.collection("mediaUploads").doc(uploadId);
}

export function orderRef(db, orderId) {
  return db.collection("mediaOrders").doc(orderId);
}

export function purchaseRef(db, transactionId) {
  return db.collection("purchases").doc(transactionId);
}

/** The only place that an upload address can write. Nothing is ever served from it. */
export function incomingKeyOf(uploadId) {
  return `incoming/${uploadId}`;
}
