import { localCaller } from "../../dev/localCaller.js";
import { DAY, HOUR } from "../../functions/domain/time.js";
import { syncPurchase } from "../../functions/features/billing/syncPurchase.js";
import { readQuery } from "../../functions/lib/documents.js";
import { hasAccess, shopper } from "../support/billing.js";
import { aLeague } from "../support/league.js";
import { deliver } from "../support/loopbackApi.js";
import { aPhotoOnSale } from "../support/media.js";
import { aServer } from "../support/server.js";

const server = aServer();
const { context } = server;
let reader;

beforeEach(async () => {
  reader = await server.aReader();
});

const confirm = (user, transaction) => user.call("billing.confirmPurchase", transaction);
const openCheckout = (user, choice) =>
  user.call("billing.openCheckout", { store: "standIn", productId: "monthly", ...choice });

test.each(["openCheckout", "confirmPurchase", "restoreSubscription", "refreshEntitlement"])(
  "%s is refused signed out",
  async (action) => {
    await expect(server.stranger.call(`billing.${action}`, {})).rejects.toMatchObject({
      code: "unauthenticated",
    });
  },
);

describe("a subscription", () => {
  test("unlocks nothing until the server has confirmed it", async () => {
    await shopper.pay(reader, "monthly");

    expect(await hasAccess(context, reader)).toBe(false);
  });

  test("is the plan that the store sold, whatever the phone says", async () => {
    const transaction = await shopper.pay(reader, "monthly");

    await confirm(reader, { ...transaction, productId: "yearly" });

    expect(await server.read(`entitlements/${reader.id}`)).toMatchObject({
      userId: reader.id,
      active: true,
      planId: "monthly",
    });
  });

  test("gains nothing from being confirmed again", async () => {
    const transaction = await shopper.buy(reader, "monthly");
    const before = await server.read(`entitlements/${reader.id}`);

    expect(await confirm(reader, transaction)).toEqual({ outcome: "granted" });
    expect(await server.read(`entitlements/${reader.id}`)).toEqual(before);
  });

  test("is not granted for a made-up transaction", async () => {
    const madeUp = { store: "standIn", transactionId: "inventata", productId: "yearly" };

    await expect(confirm(reader, madeUp)).rejects.toThrow("Lo store non conosce questo acquisto.");
    expect(await hasAccess(context, reader)).toBe(false);
  });

  test("goes to its buyer, though someone else reports it first", async () => {
    const other = await server.aReader();
    const transaction = await shopper.pay(reader, "monthly");

    expect(await confirm(other, transaction)).toEqual({ outcome: "notYours" });
    expect(await hasAccess(context, other)).toBe(false);
    expect(await hasAccess(context, reader)).toBe(true);
  });

  test("is nobody's when its checkout id is a path", async () => {
    const checkoutId = `../entitlements/${reader.id}`;
    const transaction = await shopper.payAtStore({ productId: "monthly", checkoutId });

    expect(await confirm(reader, transaction)).toEqual({ outcome: "notYours" });
  });

  test("unlocks nothing while its payment is pending", async () => {
    const transaction = await shopper.pay(reader, "monthly", null, { isPending: true });

    expect(await confirm(reader, transaction)).toEqual({ outcome: "pending" });
    expect(await hasAccess(context, reader)).toBe(false);
  });

  test("is granted when its pending payment is approved", async () => {
    const transaction = await shopper.pay(reader, "monthly", null, { isPending: true });
    await confirm(reader, transaction);

    await shopper.change(context, transaction, "approve");

    expect(await hasAccess(context, reader)).toBe(true);
  });

  test("is not sold to a subscriber", async () => {
    await shopper.buy(reader, "yearly");

    await expect(openCheckout(reader)).rejects.toThrow("Hai già un abbonamento attivo.");
  });
});

describe("after 50 checkouts in a day", () => {
  const ownServer = aServer();
  let guest;

  beforeAll(async () => {
    guest = await ownServer.aGuest();
    for (let count = 0; count < 50; count += 1) await openCheckout(guest);
  });

  test("the account's next one is refused", async () => {
    await expect(openCheckout(guest)).rejects.toThrow("già avviato 50 pagamenti");
  });

  test("another account's opens", async () => {
    expect(await openCheckout(await ownServer.aGuest())).toHaveProperty("checkoutId");
  });

  test("the account's opens again the day after", async () => {
    const tomorrow = { ...ownServer.context, now: () => Date.now() + DAY + HOUR };
    const guestThen = { call: localCaller(tomorrow, { uid: guest.id }) };

    expect(await openCheckout(guestThen)).toHaveProperty("checkoutId");
  });
});

describe("a store without an adapter", () => {
  const OFF = "Gli acquisti da questo store non sono disponibili al momento.";

  test("is refused before anything is paid", async () => {
    await expect(openCheckout(reader, { store: "apple" })).rejects.toThrow(OFF);
  });

  test("has its transactions refused", async () => {
    const transaction = await shopper.pay(reader, "monthly");
    const buyer = await aServer({ stores: {} }).aReader();

    await expect(confirm(buyer, transaction)).rejects.toThrow(OFF);
  });

  test.each(["apple", "constructor", ""])("has no endpoint at /%s", async (storeName) => {
    expect(await deliver(context, storeName, { body: {} })).toBe(404);
  });
});

describe("a photo", () => {
  let order;

  beforeAll(async () => {
    const editor = await server.anEditor();
    const matchId = await (await aLeague(editor)).aMatch();
    order = { matchId, productId: "photos_1", mediaIds: [await aPhotoOnSale(editor, matchId)] };
  });

  async function payForPhoto(user) {
    const { orderId } = await user.call("media.placeOrder", order);
    return shopper.pay(user, "photos_1", orderId);
  }

  function purchasesOf(user) {
    return readQuery(server.db.collection("purchases").where("userId", "==", user.id));
  }

  test("is not sold without an order", async () => {
    await expect(openCheckout(reader, { productId: "photos_1" })).rejects.toThrow(
      "Foto e video si acquistano con un ordine",
    );
  });

  test("is delivered once, however often it is confirmed", async () => {
    const transaction = await payForPhoto(reader);
    await confirm(reader, transaction);
    const [purchase] = await purchasesOf(reader);

    await confirm(reader, transaction);

    expect(await purchasesOf(reader)).toEqual([purchase]);
  });

  test("does not pass for a subscription", async () => {
    const transaction = await payForPhoto(reader);

    await expect(confirm(reader, { ...transaction, productId: "yearly" })).rejects.toThrow(
      "Lo store non conosce questo acquisto.",
    );
  });

  test("cannot be taken from a guest by a restore", async () => {
    const transaction = await payForPhoto(await server.aGuest());

    await expect(reader.call("billing.restoreSubscription", transaction)).rejects.toThrow(
      "Lo store non conosce questo acquisto.",
    );
  });

  test("paid for as a guest and confirmed after signing in is the account's", async () => {
    const guest = await server.aGuest();
    const transaction = await payForPhoto(guest);
    await reader.call("accounts.adoptGuest", await guest.call("accounts.issueGuestPass"));

    await confirm(reader, transaction);

    expect(await purchasesOf(reader)).toMatchObject([{ mediaIds: order.mediaIds }]);
  });

  test("stays refunded once voided, though the store still lists it as paid", async () => {
    const transaction = await payForPhoto(reader);
    await confirm(reader, transaction);
    await syncPurchase(context, "standIn", { ...transaction, kind: "consumable", isVoided: true });

    expect(await confirm(reader, transaction)).toEqual({ outcome: "ended" });
    expect(await purchasesOf(reader)).toMatchObject([{ refundedAt: expect.any(Number) }]);
  });
});
