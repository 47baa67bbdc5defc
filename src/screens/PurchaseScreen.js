import { consumableOf } from "../../functions/domain/shop/media.js";
import { usePendingMedia } from "../features/billing/usePendingPayments.js";
import { PhotoCheckout } from "../features/media/PhotoCheckout.js";
import { PurchaseOutcome } from "../features/media/PurchaseOutcome.js";
import { outcomeOf } from "../features/media/purchases.js";
import { useBuyMedia } from "../features/media/useBuyMedia.js";
import { useOwnedMedia } from "../features/media/useMatchMedia.js";
import { VideoCheckout } from "../features/media/VideoCheckout.js";

export default function PurchaseScreen({ route }) {
  const { matchId, productId, mediaIds } = route.params;
  const product = consumableOf(productId);
  const buying = useBuyMedia(matchId);
  const owned = useOwnedMedia(matchId);
  const outcome = outcomeOf(buying, owned.ids, usePendingMedia());

  if (outcome) return <PurchaseOutcome outcome={outcome} />;
  if (product.kind === "video") {
    return <VideoCheckout matchId={matchId} owned={owned} buying={buying} />;
  }
  return (
    <PhotoCheckout
      matchId={matchId}
      firstPack={product}
      firstIds={mediaIds}
      owned={owned}
      buying={buying}
    />
  );
}
