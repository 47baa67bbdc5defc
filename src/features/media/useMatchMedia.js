import { useMemo } from "react";
import { useAccount } from "../../hooks/useAccount.js";
import { useFirestoreQuery, useLiveQuery, usePagedQuery } from "../../hooks/useFirestore.js";
import { isSurelyOpen } from "../billing/pendingPayments.js";
import { usePendingMedia } from "../billing/usePendingPayments.js";
import { ownedItemsOf } from "./purchases.js";
import { matchPhotosSource, matchPurchasesSource, matchVideoSource } from "./queries.js";

const firstOrNull = ([first]) => first ?? null;

export function useMatchPhotos(matchId, options) {
  return usePagedQuery(matchPhotosSource(matchId), options);
}

export function useMatchVideo(matchId) {
  return useFirestoreQuery(matchVideoSource(matchId), { select: firstOrNull });
}

/**
 * What the reader owns of a match, as `{ items, ids, video, isKnown }`. Their `video` stands in for
 * one that has replaced it. What was read for an earlier screen may lack the latest purchase, so it
 * does not count as known.
 */
export function useOwnedMedia(matchId) {
  const { userId } = useAccount();
  const query = useLiveQuery(matchPurchasesSource(userId, matchId), { enabled: userId !== null });
  const purchases = query.data;
  const isKnown = query.isFetchedAfterMount && query.isSuccess;
  return useMemo(() => {
    const items = ownedItemsOf(purchases ?? []);
    const video = items.find((item) => item.kind === "video");
    return { items, ids: new Set(items.map((item) => item.id)), video, isKnown };
  }, [purchases, isKnown]);
}

/** The ids of the items that this phone is still paying for. */
export function useAwaitedIds() {
  const payments = usePendingMedia().filter(isSurelyOpen);
  return new Set(payments.flatMap(({ mediaIds }) => mediaIds));
}

/** How many photos are left to buy. Pages that have not been read may hold any number. */
export function countLeftToBuy(photos, owned) {
  if (photos.hasNextPage) return Infinity;
  return (photos.data ?? []).filter((photo) => !owned.ids.has(photo.id)).length;
}
