import { readQuery } from "../../functions/lib/documents.js";
import { shopper } from "./billing.js";
import { aLeague } from "./league.js";
import { aPhotoOnSale } from "./media.js";

/** A match of `server` with photos on sale, and what its editor and its buyers do with them. */
export async function aShop(server, photoCount) {
  const editor = await server.anEditor();
  const matchId = await (await aLeague(editor)).aMatch();
  const photos = [];
  for (let index = 0; index < photoCount; index += 1) {
    photos.push(await aPhotoOnSale(editor, matchId, { width: 600, height: 60 + index }));
  }

  /** Orders a pack of these photos and pays the store. The server is not told of the payment. */
  async function pay(user, mediaIds, options) {
    const productId = `photos_${mediaIds.length}`;
    const { orderId } = await user.call("media.placeOrder", { matchId, productId, mediaIds });
    return shopper.pay(user, productId, orderId, options);
  }

  async function buy(user, mediaIds) {
    const transaction = await pay(user, mediaIds);
    await user.call("billing.confirmPurchase", transaction);
    return transaction;
  }

  function readOwned(collection, user) {
    return readQuery(server.db.collection(collection).where("userId", "==", user.id));
  }

  return {
    editor,
    matchId,
    photos,
    pay,
    buy,
    spend: (user, credit, mediaIds) =>
      user.call("media.spendCredit", { creditId: credit.id, matchId, mediaIds }),
    withdraw: (mediaIds) => editor.call("media.withdrawItems", { matchId, mediaIds }),
    removeForEveryone: (mediaIds) => editor.call("media.removeForEveryone", { matchId, mediaIds }),
    purchasesOf: (user) => readOwned("purchases", user),
    creditsOf: (user) => readOwned("credits", user),
  };
}

/** Whether the server gives this user an item's original. */
export async function canDownload(user, mediaId) {
  try {
    await user.call("media.getOriginal", { mediaId });
    return true;
  } catch (error) {
    if (error.code !== "permission-denied") throw error;
    return false;
  }
}
