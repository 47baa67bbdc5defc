import { aMatchDay } from "../support/alerts.js";
import { aPhotoOnSale } from "../support/media.js";
import { aServer } from "../support/server.js";
import { aShop } from "../support/shop.js";

const SMALL = { width: 600, height: 60 };

test("a match's photos alert its followers once, even if all go off sale and more come", async () => {
  const { aFan, Aurora, editor, matchId, fireAll } = await aMatchDay();
  const fan = await aFan(["team", Aurora]);

  const mediaIds = [
    await aPhotoOnSale(editor, matchId, SMALL),
    await aPhotoOnSale(editor, matchId, SMALL),
  ];
  await fireAll();
  await editor.call("media.withdrawItems", { matchId, mediaIds });
  await aPhotoOnSale(editor, matchId, SMALL);
  await fireAll();

  expect(fan.titles()).toEqual(["Ci sono le foto"]);
});

test("a match and the news say that there are photos until the last goes off sale", async () => {
  const server = aServer();
  const { matchId, photos, withdraw } = await aShop(server, 2);

  await withdraw([photos[0]]);
  expect(await server.read(`feed/photos-${matchId}`)).toMatchObject({ kind: "photos" });
  await withdraw([photos[1]]);

  expect(await server.read(`feed/photos-${matchId}`)).toBeUndefined();
  expect(await server.read(`matches/${matchId}`)).not.toHaveProperty("photosPublishedAt");
});

describe("a match's sales", () => {
  let server, shop;

  beforeAll(async () => {
    server = aServer();
    shop = await aShop(server, 3);
    await shop.buy(await server.aReader(), shop.photos);
    await shop.buy(await server.aReader(), [shop.photos[2]]);
    const refunded = await server.aReader();
    await shop.buy(refunded, [shop.photos[0]]);
    const [{ id }] = await shop.purchasesOf(refunded);
    await server.db.doc(`purchases/${id}`).update({ refundedAt: 1 });
  });

  test("count each photo's copies, best first, without refunds", async () => {
    const { purchaseCount, sales } = await shop.editor.call("media.listSales", {
      matchId: shop.matchId,
    });

    expect(purchaseCount).toBe(2);
    expect(sales).toMatchObject([
      { item: { id: shop.photos[2] }, count: 2 },
      { count: 1 },
      { count: 1 },
    ]);
  });

  test("are refused to another editor", async () => {
    const colleague = await server.anEditor();

    await expect(
      colleague.call("media.listSales", { matchId: shop.matchId }),
    ).rejects.toMatchObject({ code: "permission-denied" });
  });
});
