import { isNotRefunded } from "../../../functions/domain/shop/media.js";
import { uniqueById } from "../../utils/uniqueById.js";

/** What some purchases give access to: each item once, in the order of the gallery. */
export function ownedItemsOf(purchases) {
  const items = purchases.filter(isNotRefunded).flatMap((purchase) => purchase.items);
  return uniqueById(items).sort((first, second) => first.createdAt - second.createdAt);
}

/**
 * What has come of the mutation of `useBuyMedia`, at once or by a later confirmation: "granted",
 * "credited", "pending", or null when the reader is back at their choice.
 */
export function outcomeOf({ data, error, variables }, ownedIds, pendingPayments) {
  if (data === "granted" || data === "credited") return data;
  if (data !== "pending" && error?.code !== "unconfirmed") return null;
  if (variables.mediaIds.every((id) => ownedIds.has(id))) return "granted";

  const isOpen = pendingPayments.some(({ productId }) => productId === variables.productId);
  return data === "pending" && isOpen ? "pending" : null;
}

function isPhoto(item) {
  return item.kind === "photo";
}

function groupOf(purchases) {
  const [{ matchId, match }] = purchases;
  const items = ownedItemsOf(purchases);
  return {
    id: matchId,
    match,
    photos: items.filter(isPhoto),
    videos: items.filter((item) => !isPhoto(item)),
    refunds: purchases.filter((purchase) => !isNotRefunded(purchase)),
  };
}

/**
 * One `{ id, match, photos, videos, refunds }` for each match, in the order that the purchases name
 * them. A purchase that takedowns have emptied is shown by its credits instead.
 */
export function groupByMatch(purchases) {
  const shown = purchases.filter((purchase) => purchase.items.length > 0);
  const matchIds = new Set(shown.map((purchase) => purchase.matchId));
  return [...matchIds].map((id) => groupOf(shown.filter((purchase) => purchase.matchId === id)));
}
