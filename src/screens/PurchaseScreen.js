import { consumableOf } from "../../functions/domain/media.js";
import { PhotoCheckout } from "../features/media/PhotoCheckout.js";
import { PurchaseOutcome } from "../features/media/PurchaseOutcome.js";
import { useBuyMedia } from "../features/media/useBuyMedia.js";
import { VideoCheckout } from "../features/media/VideoCheckout.js";

export default function PurchaseScreen({ route }) {
  const { matchId, productId, photos } = route.params;
  const product = consumableOf(productId);
  const buying = useBuyMedia(matchId);

  if (buying.data === "granted") return <PurchaseOutcome />;
  if (buying.data === "pending") return <PurchaseOutcome isPending />;
  if (product.kind === "video") return <VideoCheckout matchId={matchId} buying={buying} />;
  return (
    <PhotoCheckout matchId={matchId} firstPack={product} firstPhotos={photos} buying={buying} />
  );
}
