import { consumableOf } from "../../functions/domain/shop/media.js";
import { PhotoCheckout } from "../features/media/PhotoCheckout.js";
import { PurchaseOutcome } from "../features/media/PurchaseOutcome.js";
import { isDelivered } from "../features/media/purchases.js";
import { useBuyMedia } from "../features/media/useBuyMedia.js";
import { useOwnedMedia } from "../features/media/useMatchMedia.js";
import { VideoCheckout } from "../features/media/VideoCheckout.js";

export default function PurchaseScreen({ route }) {
  const { matchId, productId, mediaIds } = route.params;
  const product = consumableOf(productId);
  const buying = useBuyMedia(matchId);
  const owned = useOwnedMedia(matchId);

  if (isDelivered(buying, owned.ids)) return <PurchaseOutcome />;
  if (buying.data === "pending") return <PurchaseOutcome isPending />;
  if (product.kind === "video") return <VideoCheckout matchId={matchId} buying={buying} />;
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
