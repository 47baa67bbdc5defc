import { randomUUID } from "node:crypto";
import { Linking, Platform } from "react-native";
import { createFakeBilling } from "../../dev/fakeBilling.js";
import { STORE_URL } from "../../tests/support/billing.js";
import { aNativeStore } from "../../tests/support/nativeStore.js";
import { aStorage } from "../../tests/support/storage.js";
import { createBilling } from "./billing.js";

// expo-iap looks its native module up once, so that one passes each call on to this test's store.
let nativeStore = aNativeStore();
globalThis.expo.modules.ExpoIap = Object.fromEntries(
  Object.keys(nativeStore.module).map((name) => [
    name,
    (...parameters) => nativeStore.module[name](...parameters),
  ]),
);

function onExpoIap() {
  nativeStore = aNativeStore();
  return { billing: createBilling({ packageName: "it.tribunetta.test" }), store: nativeStore };
}

function onStandIn() {
  const billing = createFakeBilling({ url: STORE_URL, storage: aStorage() });
  async function approvePending() {
    const [pending] = await billing.listPurchases();
    await billing.simulate(pending, "approve");
  }
  return { billing, store: { setOutcome: billing.setOutcome, approvePending } };
}

let billing;
let store;

const buy = (productId) => billing.purchase(productId, { checkoutId: randomUUID() });

describe.each([
  ["the stand-in", onStandIn],
  ["expo-iap", onExpoIap],
])("Billing on %s", (name, open) => {
  beforeEach(() => {
    ({ billing, store } = open());
  });

  test("lists the plans, shortest first, at the store's prices", async () => {
    expect(await billing.getPlans()).toEqual([
      { id: "monthly", name: "Mensile", months: 1, price: "4,99 €", amount: 4.99 },
      { id: "half_year", name: "Semestrale", months: 6, price: "24,99 €", amount: 24.99 },
      { id: "yearly", name: "Annuale", months: 12, price: "39,99 €", amount: 39.99 },
    ]);
  });

  test("prices only what is on sale", async () => {
    expect(await billing.getPrices(["photos_3", "poster"])).toEqual({ photos_3: "6,99 €" });
  });

  test("refuses to sell what is not on sale", async () => {
    await expect(buy("poster")).rejects.toMatchObject({ code: "notOnSale" });
  });

  test("gives the transaction of a purchase", async () => {
    expect(await buy("monthly")).toMatchObject({
      status: "purchased",
      transaction: { store: billing.store, productId: "monthly", isPending: false },
    });
  });

  test("names the checkout of an unfinished transaction", async () => {
    const checkoutId = randomUUID();
    await billing.purchase("photos_1", { checkoutId });

    expect(await billing.getTransactions()).toMatchObject([{ checkoutId }]);
  });

  test.each(["monthly", "photos_3"])("hands %s back until it is finished", async (productId) => {
    const { transactionId } = (await buy(productId)).transaction;
    const unfinished = await billing.getTransactions();
    expect(unfinished).toMatchObject([{ transactionId }]);

    await billing.finish(unfinished[0]);

    expect(await billing.getTransactions()).toEqual([]);
  });

  test("does not sell a pack while the last one is unfinished", async () => {
    await buy("photos_3");

    await expect(buy("photos_3")).rejects.toMatchObject({ code: "earlierPaymentOpen" });
  });

  test("sells a pack again once it is finished", async () => {
    await billing.finish((await buy("photos_3")).transaction);

    expect((await buy("photos_3")).status).toBe("purchased");
  });

  test("does not treat cancelling as an error", async () => {
    store.setOutcome("cancel");

    expect(await buy("monthly")).toEqual({ status: "cancelled" });
  });

  test("throws a failed payment in Italian", async () => {
    store.setOutcome("fail");

    await expect(buy("monthly")).rejects.toThrow("Il pagamento non è andato a buon fine.");
  });

  test.each(["getPlans", "purchase"])("%s says when unreachable", async (method) => {
    store.setOutcome("unreachable");

    await expect(billing[method]("monthly")).rejects.toMatchObject({ code: "unreachable" });
  });

  test("never passes a pending purchase off as paid", async () => {
    store.setOutcome("pending");

    expect(await buy("monthly")).toEqual({ status: "pending" });
    expect((await billing.getTransactions()).filter(({ isPending }) => !isPending)).toEqual([]);
    expect(await billing.restore()).toEqual([]);
  });

  test("tells when a pending purchase is paid", async () => {
    const listener = jest.fn();
    store.setOutcome("pending");
    await buy("monthly");
    billing.onTransaction(listener);

    await store.approvePending();

    expect(listener).toHaveBeenCalledTimes(1);
    expect(await billing.getTransactions()).toMatchObject([{ isPending: false }]);
  });

  test("restores the subscription with its proof, and no photos", async () => {
    const { transaction } = await buy("yearly");
    await billing.finish(transaction);
    await buy("photos_1");

    expect(await billing.restore()).toMatchObject([
      { productId: "yearly", proof: transaction.proof },
    ]);
  });
});

describe("Billing on this phone's store", () => {
  beforeEach(() => {
    ({ billing, store } = onExpoIap());
  });

  test("names a transaction as the store's own API does", async () => {
    const { transaction } = await buy("monthly");
    const [{ id, purchaseToken }] = store.purchases;

    expect(transaction).toMatchObject(
      Platform.select({
        ios: { store: "apple", transactionId: id, proof: purchaseToken },
        android: { store: "google", transactionId: purchaseToken, proof: purchaseToken },
      }),
    );
  });

  test("asks for the base plan, with the checkout's id", async () => {
    await billing.purchase("monthly", { checkoutId: "a-checkout" });

    expect(store.module.requestPurchase.mock.lastCall[0]).toMatchObject(
      Platform.select({
        ios: {
          type: "subs",
          request: { apple: { sku: "monthly", appAccountToken: "a-checkout" } },
        },
        android: {
          type: "subs",
          obfuscatedAccountId: "a-checkout",
          subscriptionOffers: [{ sku: "monthly", offerToken: "base-token" }],
        },
      }),
    );
  });

  test("asks for a second plan only where it replaces the first", async () => {
    await billing.finish((await buy("monthly")).transaction);

    expect(await buy("yearly").catch((error) => error)).toMatchObject(
      Platform.select({ ios: { status: "purchased" }, android: { code: "alreadyOwned" } }),
    );
  });

  test("restores though the reader does not give the store's password", async () => {
    await buy("monthly");
    store.setOutcome("cancel");

    expect(await billing.restore()).toHaveLength(1);
  });

  test("restores a subscription that is in grace, past its date", async () => {
    await buy("monthly");
    store.purchases[0].expirationDateIOS = Date.now() - 1;

    expect(await billing.restore()).toHaveLength(1);
  });

  test("does not pass a failed restore off as one that found nothing", async () => {
    store.setOutcome("unreachable");

    await expect(billing.restore()).rejects.toMatchObject({
      code: Platform.select({ ios: "notRestored", android: "unreachable" }),
    });
  });

  test("does not blame the connection on a phone that cannot buy", async () => {
    store.setOutcome("unsupported");

    await expect(billing.getPlans()).rejects.toMatchObject({ code: "unsupported" });
  });

  test("opens the store's page for subscriptions", async () => {
    const [opener, page] = Platform.select({
      ios: [Linking.openURL, "https://apps.apple.com/account/subscriptions"],
      android: [
        store.module.deepLinkToSubscriptionsAndroid,
        { skuAndroid: "monthly", packageNameAndroid: "it.tribunetta.test" },
      ],
    });

    await billing.manageSubscription("monthly");

    expect(opener).toHaveBeenCalledWith(page);
  });
});
