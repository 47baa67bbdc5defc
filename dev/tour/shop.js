import sharp from "sharp";
import { receiptIdOf } from "../../functions/features/billing/references.js";
import { drawScene } from "../demo/drawScene.js";
import { startUpload, upload } from "../mediaCalls.js";
import { aShopper } from "../standIns/store/shopper.js";

export function aPhoto(seed) {
  return sharp(Buffer.from(drawScene(seed, 1200)))
    .jpeg()
    .toBuffer();
}

export async function tourShop({ desk, reader, match, clubId, standInsUrl }) {
  const shopper = aShopper(`${standInsUrl}/store`);

  async function buy(productId, orderId) {
    const { store, transactionId, proof } = await shopper.pay(reader, productId, orderId);
    const transaction = { store, transactionId, productId, proof };
    await reader.call("billing.confirmPurchase", transaction);
    return transaction;
  }

  async function aCredit() {
    const { store, transactionId, productId, proof } = await shopper.payAtStore({
      productId: "photos_1",
    });
    await reader.call("billing.confirmPurchase", { store, transactionId, productId, proof });
    return receiptIdOf(store, transactionId);
  }

  await reader.call("billing.restoreSubscription", await buy("monthly"));
  await reader.call("billing.refreshEntitlement", {});

  const mediaId = await upload(desk, "photo", match.id, await aPhoto(1));
  const items = { matchId: match.id, mediaIds: [mediaId] };
  const { orderId } = await reader.call("media.placeOrder", { ...items, productId: "photos_1" });
  await buy("photos_1", orderId);
  await reader.call("media.getOriginal", { mediaId });
  await reader.call("media.getThumbnail", { mediaId });

  const spareId = await upload(desk, "photo", match.id, await aPhoto(2));
  const spare = { matchId: match.id, mediaIds: [spareId] };
  await reader.call("media.spendCredit", { ...spare, creditId: await aCredit() });

  const { id } = await startUpload(desk, "photo", match.id, 1000);
  await desk.call("media.cancelUpload", { id });

  await desk.call("media.listSales", { matchId: match.id });
  await desk.call("media.withdrawItems", items);
  await desk.call("media.listWithdrawn", { matchId: match.id });
  await desk.call("media.removeForEveryone", spare);
  await desk.call("media.removeEmblem", { kind: "crest", targetId: clubId });
}
