import { isNotRefunded } from "../../domain/shop/media.js";
import { readQuery } from "../../lib/documents.js";

function readRecordsOf(collection, userId, mediaIds) {
  return readQuery(
    collection.where("userId", "==", userId).where("mediaIds", "array-contains-any", mediaIds),
  );
}

export async function ownsAnyOf(db, userId, mediaIds) {
  const purchases = await readRecordsOf(db.collection("purchases"), userId, mediaIds);
  return purchases.some(isNotRefunded);
}

/** Whether a payment that the store has not closed yet may be for one of these items. */
export async function isPayingForAnyOf(db, userId, mediaIds, unsettledProductIds) {
  if (unsettledProductIds.length === 0) return false;
  const orders = await readRecordsOf(db.collection("mediaOrders"), userId, mediaIds);
  return orders.some((order) => unsettledProductIds.includes(order.productId));
}
