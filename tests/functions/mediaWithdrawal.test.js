import { localCaller } from "../../dev/localCaller.js";
import { deleteDiscardedFiles } from "../../functions/features/media/discardedFiles.js";
import { thumbnailKeyOf } from "../../functions/features/media/references.js";
import { shopper } from "../support/billing.js";
import { attachPhone } from "../support/follows.js";
import { pictureAt, statusOf } from "../support/media.js";
import { aServer } from "../support/server.js";
import { aShop, canDownload } from "../support/shop.js";

const pushSender = { send: jest.fn() };
const server = aServer({ pushSender });
const { fileStore } = server.context;

/** A shop whose photos one reader has bought as a pack. `mediaId` is the first of them. */
async function aSale(photoCount = 1) {
  const shop = await aShop(server, photoCount);
  const buyer = await server.aReader();
  const payment = await shop.buy(buyer, shop.photos);
  const [mediaId] = shop.photos;
  const { previewUrl, thumbnailUrl } = await server.read(`media/${mediaId}`);
  const publicStatuses = () => Promise.all([statusOf(previewUrl), statusOf(thumbnailUrl)]);
  return { shop, buyer, payment, mediaId, publicStatuses };
}

describe("a bought photo that goes off sale", () => {
  let sale;

  beforeAll(async () => {
    sale = await aSale(3);
    await sale.shop.withdraw([sale.mediaId]);
  });

  const addressFor = async (user, action) =>
    (await user.call(action, { mediaId: sale.mediaId })).url;

  test("leaves no public file", async () => {
    expect(await sale.publicStatuses()).toEqual([404, 404]);
  });

  test("still downloads for its buyer", async () => {
    expect(await statusOf(await addressFor(sale.buyer, "media.getOriginal"))).toBe(200);
  });

  test("loses its public addresses in the purchase, unlike the rest of its pack", async () => {
    const [{ items }] = await sale.shop.purchasesOf(sale.buyer);

    expect(items.map(({ thumbnailUrl }) => thumbnailUrl !== null)).toEqual([false, true, true]);
  });

  test.each([
    ["buyer", () => sale.buyer],
    ["editor", () => sale.shop.editor],
  ])("has a private thumbnail for its %s", async (who, userOf) => {
    const url = await addressFor(userOf(), "media.getThumbnail");

    expect(await pictureAt(url)).toMatchObject({ format: "webp", width: 400 });
  });

  test.each(["aReader", "anEditor"])("has no thumbnail for %s who is neither", async (aUser) => {
    await expect(addressFor(await server[aUser](), "media.getThumbnail")).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test("is listed for its editor", async () => {
    const { editor, matchId } = sale.shop;

    expect(await editor.call("media.listWithdrawn", { matchId })).toMatchObject([
      { id: sale.mediaId },
    ]);
  });
});

test("an unpaid order does not keep a withdrawn photo's original", async () => {
  const shop = await aShop(server, 1);
  const { key } = await server.read(`mediaOriginals/${shop.photos[0]}`);
  await shop.pay(await server.aReader(), shop.photos, { isPending: true });

  await shop.withdraw(shop.photos);

  expect(await fileStore.sizeOf(key)).toBeNull();
});

test("files that the file server failed to delete go at the next sweep", async () => {
  const { shop, mediaId, publicStatuses } = await aSale();
  const unpublish = () => Promise.reject(new Error("The file server is down."));
  const broken = { ...server.context, fileStore: { ...fileStore, unpublish } };
  const call = localCaller(broken, { uid: shop.editor.id, token: { role: "editor" } });
  const choice = { matchId: shop.matchId, mediaIds: [mediaId] };
  await expect(call("media.withdrawItems", choice)).rejects.toThrow();

  await deleteDiscardedFiles(server.context);

  expect(await publicStatuses()).toEqual([404, 404]);
});

describe("a photo of a pack that is removed for everyone", () => {
  let sale, privateKeys;

  beforeAll(async () => {
    sale = await aSale(3);
    const { shop, buyer, mediaId } = sale;
    privateKeys = [(await server.read(`mediaOriginals/${mediaId}`)).key, thumbnailKeyOf(mediaId)];
    await buyer.call("media.getThumbnail", { mediaId });
    await shop.removeForEveryone([mediaId]);
  });

  test("leaves no public file", async () => {
    expect(await sale.publicStatuses()).toEqual([404, 404]);
  });

  test("leaves no private file", async () => {
    expect(await Promise.all(privateKeys.map((key) => fileStore.sizeOf(key)))).toEqual([
      null,
      null,
    ]);
  });

  test("is the only one that its buyer loses", async () => {
    const downloads = sale.shop.photos.map((mediaId) => canDownload(sale.buyer, mediaId));

    expect(await Promise.all(downloads)).toEqual([false, true, true]);
  });

  test("gives its buyer one credit for one photo, also when removed again", async () => {
    const { shop, buyer, mediaId } = sale;

    await shop.removeForEveryone([mediaId]);

    expect(await shop.creditsOf(buyer)).toMatchObject([
      { productId: "photos_1", reason: "takedown", removed: { mediaId }, refundedAt: null },
    ]);
  });
});

test("a takedown alerts the buyer's phone", async () => {
  const { shop, buyer, mediaId } = await aSale();
  await attachPhone(server, buyer, "buyers-phone");

  await shop.removeForEveryone([mediaId]);

  expect(pushSender.send.mock.calls).toMatchObject([
    [{ kind: "takedown", title: "Un tuo acquisto è stato rimosso" }, [{ token: "buyers-phone" }]],
  ]);
});

test("a photo that is already off sale can be removed for everyone", async () => {
  const { shop, buyer, mediaId } = await aSale();
  await shop.withdraw([mediaId]);

  await shop.removeForEveryone([mediaId]);

  expect(await canDownload(buyer, mediaId)).toBe(false);
});

test("a match cannot be deleted while buyers hold a photo that is off sale", async () => {
  const { shop, mediaId } = await aSale();
  await shop.withdraw([mediaId]);

  const deleting = shop.editor.call("newsroom.deleteMatch", { id: shop.matchId });

  await expect(deleting).rejects.toThrow("La partita ha foto o video");
});

test("a takedown gives a refunded buyer nothing to spend", async () => {
  const { shop, buyer, payment, mediaId } = await aSale();
  await shopper.refund(server.context, payment);

  await shop.removeForEveryone([mediaId]);

  expect(await shop.creditsOf(buyer)).toMatchObject([{ refundedAt: expect.any(Number) }]);
});

test.each(["media.removeForEveryone", "media.listWithdrawn"])(
  "%s is refused to another editor",
  async (action) => {
    const { matchId } = await aShop(server, 0);
    const colleague = await server.anEditor();

    await expect(colleague.call(action, { matchId, mediaIds: ["any"] })).rejects.toMatchObject({
      code: "permission-denied",
    });
  },
);

test("owning one match gives no way to remove another's photo", async () => {
  const { buyer, mediaId } = await aSale();

  await (await aShop(server, 0)).removeForEveryone([mediaId]);

  expect(await canDownload(buyer, mediaId)).toBe(true);
});
