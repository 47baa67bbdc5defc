import { isNotRefunded } from "../../../functions/domain/shop/media.js";

/** What some purchases give access to: each item once, in the order of the gallery. */
export function ownedItemsOf(purchases) {
  const items = purchases.filter(isNotRefunded).flatMap((purchase) => purchase.items);
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return [...itemsById.values()].sort((first, second) => first.createdAt - second.createdAt);
}

/** Whether the mutation of `useBuyMedia` got its items, at once or by a later confirmation. */
export function isDelivered({ data, error, variables }, ownedIds) {
  const wasLeftOpen = data === "pending" || error?.code === "unconfirmed";
  return wasLeftOpen ? variables.mediaIds.every((id) => ownedIds.has(id)) : data === "granted";
}

function isPhoto(item) {
  return item.kind === "photo";
}

/** One `{ id, match, photos, videos }` for each match, in the order that the purchases name them. */
export function groupByMatch(purchases) {
  const valid = purchases.filter(isNotRefunded);
  const matchIds = new Set(valid.map((purchase) => purchase.matchId));
  return [...matchIds].map((id) => {
    const ofMatch = valid.filter((purchase) => purchase.matchId === id);
    const items = ownedItemsOf(ofMatch);
    const videos = items.filter((item) => !isPhoto(item));
    return { id, match: ofMatch[0].match, photos: items.filter(isPhoto), videos };
  });
}
