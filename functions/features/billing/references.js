import { createHash } from "node:crypto";

export function checkoutsOf(db) {
  return db.collection("checkouts");
}

export function receiptsOf(db) {
  return db.collection("receipts");
}

/** Readers can see a receipt's id. Google's own id is a secret, and too long for a path. */
export function receiptIdOf(storeName, purchaseId) {
  return createHash("sha256").update(`${storeName}:${purchaseId}`).digest("hex");
}

export function receiptRef(db, storeName, purchaseId) {
  return receiptsOf(db).doc(receiptIdOf(storeName, purchaseId));
}
