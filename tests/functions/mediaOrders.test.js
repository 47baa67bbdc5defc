import { standInsUrlOf, TEST_SUITE } from "../../dev/emulators/suites.js";
import { aShopper } from "../../dev/standIns/store/shopper.js";
import { localCaller } from "../../dev/localCaller.js";
import { DAY, HOUR } from "../../functions/domain/time.js";
import { aLeague } from "../support/league.js";
import { aPhotoOnSale, aVideoOnSale, pictureAt, statusOf } from "../support/media.js";
import { aServer } from "../support/server.js";

const NOT_BOUGHT = "Questo contenuto non è tra i tuoi acquisti.";

const server = aServer();
const shopper = aShopper(`${standInsUrlOf(TEST_SUITE)}/store`);
let editor;
let matchId;
let photos;
let video;
let buyer;

beforeAll(async () => {
  editor = await server.anEditor();
  matchId = await (await aLeague(editor)).aMatch();
  photos = await Promise.all([1, 2, 3, 4].map(() => aPhotoOnSale(editor, matchId)));
  video = await aVideoOnSale(editor, matchId);
});
beforeEach(async () => {
  buyer = await server.aReader();
});

async function order(user, productId, mediaIds, fields) {
  const { orderId } = await user.call("media.placeOrder", {
    matchId,
    productId,
    mediaIds,
    ...fields,
  });
  return orderId;
}

async function buyPhoto(user, mediaId = photos[0]) {
  return shopper.buy(user, "photos_1", await order(user, "photos_1", [mediaId]));
}

async function originalUrl(user, mediaId = photos[0]) {
  return (await user.call("media.getOriginal", { mediaId })).url;
}

async function purchasesOf(userId) {
  const { docs } = await server.db.collection("purchases").where("userId", "==", userId).get();
  return docs.map((purchase) => purchase.data());
}

const withdraw = (mediaId) => editor.call("media.withdrawItems", { matchId, mediaIds: [mediaId] });

test("a paid pack gives the chosen photos at full resolution", async () => {
  const chosen = photos.slice(0, 3);
  await shopper.buy(buyer, "photos_3", await order(buyer, "photos_3", chosen));

  expect(await purchasesOf(buyer.id)).toMatchObject([{ mediaIds: chosen, productId: "photos_3" }]);
  expect(await pictureAt(await originalUrl(buyer))).toMatchObject({ width: 1200, height: 800 });
});

test("a payment that is confirmed twice makes one purchase", async () => {
  await buyer.call("billing.confirmPurchase", await buyPhoto(buyer));

  expect(await purchasesOf(buyer.id)).toHaveLength(1);
});

describe("no original is given", () => {
  test("to a stranger", async () => {
    await expect(originalUrl(server.stranger)).rejects.toMatchObject({ code: "unauthenticated" });
  });

  test("for a subscription", async () => {
    await expect(originalUrl(await server.aSubscriber())).rejects.toThrow(NOT_BOUGHT);
  });

  test("for an order that is not paid", async () => {
    await order(buyer, "photos_1", [photos[0]]);

    await expect(originalUrl(buyer)).rejects.toThrow(NOT_BOUGHT);
  });

  test("for the purchase of another photo", async () => {
    await buyPhoto(buyer, photos[1]);

    await expect(originalUrl(buyer, photos[0])).rejects.toThrow(NOT_BOUGHT);
  });

  test("for another user's order", async () => {
    const orderId = await order(await server.aReader(), "photos_1", [photos[0]]);

    await expect(shopper.buy(buyer, "photos_1", orderId)).rejects.toThrow("ordine");
    await expect(originalUrl(buyer)).rejects.toThrow(NOT_BOUGHT);
  });

  test("for a one-photo payment on a three-photo order", async () => {
    const orderId = await order(buyer, "photos_3", photos.slice(0, 3));

    await expect(shopper.buy(buyer, "photos_1", orderId)).rejects.toThrow("ordine");
    await expect(originalUrl(buyer)).rejects.toThrow(NOT_BOUGHT);
  });

  test("by a public document or a preview's address", async () => {
    const { key } = await server.read(`mediaOriginals/${photos[0]}`);
    const [, secretName] = key.split(/[/.]/);

    expect(JSON.stringify(await server.read(`media/${photos[0]}`))).not.toContain(secretName);
  });

  test("by an address signed an hour ago", async () => {
    await buyPhoto(buyer);
    const anHourAgo = { ...server.context, now: () => Date.now() - HOUR };

    const url = await originalUrl({ call: localCaller(anHourAgo, { uid: buyer.id }) });

    expect(await statusOf(url)).toBe(403);
  });

  test("after a refund", async () => {
    await shopper.refund(server.context, await buyPhoto(buyer));

    await expect(originalUrl(buyer)).rejects.toThrow(NOT_BOUGHT);
  });
});

describe("an order is refused", () => {
  test("from a stranger", async () => {
    await expect(order(server.stranger, "match_video", [video])).rejects.toThrow("Accedi");
  });

  test("for four photos in a pack of three", async () => {
    await expect(order(buyer, "photos_3", photos)).rejects.toThrow("vale per 3 foto");
  });

  test("for the video at a photo's price", async () => {
    await expect(order(buyer, "photos_1", [video])).rejects.toThrow("vale per 1 foto");
  });

  test("for one photo twice in a pack", async () => {
    const chosen = [photos[0], photos[0], photos[1]];

    await expect(order(buyer, "photos_3", chosen)).rejects.toThrow("due volte la stessa foto");
  });

  test("for a photo that the buyer owns", async () => {
    await buyPhoto(buyer);

    await expect(order(buyer, "photos_3", photos.slice(0, 3))).rejects.toThrow("già acquistato");
  });

  test("for a photo that is off sale", async () => {
    const mediaId = await aPhotoOnSale(editor, matchId);
    await withdraw(mediaId);

    await expect(order(buyer, "photos_1", [mediaId])).rejects.toThrow("non è più in vendita");
  });
});

test("a refunded photo can be bought again", async () => {
  await shopper.refund(server.context, await buyPhoto(buyer));
  await buyPhoto(buyer);

  expect(await statusOf(await originalUrl(buyer))).toBe(200);
});

test("a purchase outlasts a subscription", async () => {
  const subscription = await shopper.buy(buyer, "monthly");
  await buyPhoto(buyer);
  await shopper.change(server.context, subscription, "expire");

  expect(await statusOf(await originalUrl(buyer))).toBe(200);
});

describe("no checkout opens", () => {
  const pay = (orderId) => shopper.pay(buyer, "photos_1", orderId);

  test("for an order that does not exist", async () => {
    await expect(pay("invented")).rejects.toThrow("Non troviamo questo ordine");
  });

  test("for an order of three days ago", async () => {
    const earlier = { ...server.context, now: () => Date.now() - 3 * DAY };
    const buyerThen = { call: localCaller(earlier, { uid: buyer.id }) };

    await expect(pay(await order(buyerThen, "photos_1", [photos[0]]))).rejects.toThrow("scaduto");
  });

  test("for a photo that has gone off sale since it was ordered", async () => {
    const mediaId = await aPhotoOnSale(editor, matchId);
    const orderId = await order(buyer, "photos_1", [mediaId]);
    await withdraw(mediaId);

    await expect(pay(orderId)).rejects.toThrow("non è più in vendita");
  });

  test("for a photo that the account's other phone has bought since", async () => {
    const orderId = await order(buyer, "photos_1", [photos[0]]);
    await buyPhoto(buyer);

    await expect(pay(orderId)).rejects.toThrow("già acquistato");
  });
});

test("an account's 51st order of a day is refused", async () => {
  for (let count = 0; count < 50; count += 1) await order(buyer, "match_video", [video]);

  await expect(order(buyer, "match_video", [video])).rejects.toThrow("già fatto 50 ordini");
});

test("a guest's purchases follow them into their account", async () => {
  const guest = await server.aGuest();
  await buyPhoto(guest);

  await buyer.call("accounts.adoptGuest", await guest.call("accounts.issueGuestPass"));

  expect(await statusOf(await originalUrl(buyer))).toBe(200);
});

test("a guest's payment can be confirmed after they sign in", async () => {
  const guest = await server.aGuest();
  const payment = await shopper.pay(guest, "photos_1", await order(guest, "photos_1", [photos[0]]));
  await buyer.call("accounts.adoptGuest", await guest.call("accounts.issueGuestPass"));

  await buyer.call("billing.confirmPurchase", payment);

  expect(await statusOf(await originalUrl(buyer))).toBe(200);
});

test("deleting an account keeps its purchase with no user", async () => {
  await buyPhoto(buyer);

  await buyer.call("accounts.deleteAccount", { confirmed: true });

  const kept = await purchasesOf(null);
  expect(kept).toMatchObject([{ productId: "photos_1" }]);
  expect(JSON.stringify(kept)).not.toContain(buyer.id);
});
