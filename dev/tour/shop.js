import sharp from "sharp";
import { drawScene } from "../demo/drawScene.js";
import { upload } from "../mediaCalls.js";
import { aShopper } from "../standIns/store/shopper.js";

export async function tourShop({ desk, reader, match, standInsUrl }) {
  const shopper = aShopper(`${standInsUrl}/store`);

  async function buy(productId, orderId) {
    const { store, transactionId, proof } = await shopper.pay(reader, productId, orderId);
    const transaction = { store, transactionId, productId, proof };
    await reader.call("billing.confirmPurchase", transaction);
    return transaction;
  }

  await reader.call("billing.restoreSubscription", await buy("monthly"));
  await reader.call("billing.refreshEntitlement", {});

  const photo = await sharp(Buffer.from(drawScene(1, 1200)))
    .jpeg()
    .toBuffer();
  const mediaId = await upload(desk, "photo", match.id, photo);
  const items = { matchId: match.id, mediaIds: [mediaId] };
  const { orderId } = await reader.call("media.placeOrder", { ...items, productId: "photos_1" });
  await buy("photos_1", orderId);
  await reader.call("media.getOriginal", { mediaId });
  await desk.call("media.withdrawItems", items);
  await desk.call("media.removeEmblem", { kind: "crest", targetId: match.homeTeamId });
}
