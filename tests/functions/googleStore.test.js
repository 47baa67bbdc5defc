import { DAY } from "../../functions/domain/time.js";
import { hasAccess } from "../support/billing.js";
import { aGooglePlay, aPlayNotification, NOT_GOOGLES_KEY } from "../support/googlePlay.js";
import { deliver } from "../support/loopbackApi.js";
import { aServer } from "../support/server.js";

const LAST_WEEK = { from: Date.now() - 7 * DAY, to: Date.now() };

const server = aServer({ stores: {}, sandboxUntil: 0 });
let google;

beforeEach(async () => {
  google = await aGooglePlay();
  server.context.stores.google = google.adapter;
});

function readPlan({ token }) {
  return google.adapter.readPurchase({ kind: "subscription", transactionId: token });
}

function readPhoto({ token }) {
  return google.adapter.readPurchase({ kind: "consumable", transactionId: token });
}

describe("reading a purchase", () => {
  test("a subscription gives its plan, checkout and end", async () => {
    const lineItem = { expiryTime: "2030-03-17T17:46:40.000123456Z" };
    const sold = google.sellPlan({ checkoutId: "a-checkout", lineItem });

    expect(await readPlan(sold)).toEqual({
      purchaseId: sold.token,
      previousId: null,
      productId: "monthly",
      checkoutId: "a-checkout",
      state: "active",
      expiresAt: 1_900_000_000_000,
      willRenew: true,
      isSandbox: false,
      needsAcknowledging: true,
    });
  });

  test.each([
    ["PENDING", "pending"],
    ["IN_GRACE_PERIOD", "grace"],
    ["ON_HOLD", "hold"],
    ["PAUSED", "hold"],
    ["EXPIRED", "expired"],
    ["PENDING_PURCHASE_CANCELED", "expired"],
  ])("a subscription that is %s is %s", async (state, expected) => {
    expect((await readPlan(google.sellPlan({ state }))).state).toBe(expected);
  });

  test("a cancelled subscription runs to its end and does not renew", async () => {
    const sold = google.sellPlan({ state: "CANCELED", lineItem: { autoRenewingPlan: {} } });

    expect(await readPlan(sold)).toMatchObject({ state: "active", willRenew: false });
  });

  test.each([
    ["PURCHASED", "active"],
    ["PENDING", "pending"],
    ["CANCELLED", "refunded"],
  ])("a consumable that is %s is %s", async (state, expected) => {
    expect((await readPhoto(google.sellPhoto({ state }))).state).toBe(expected);
  });

  test("a consumable gives its product and checkout", async () => {
    const sold = google.sellPhoto({ obfuscatedExternalAccountId: "a-checkout" });

    expect(await readPhoto(sold)).toMatchObject({
      productId: "photos_1",
      checkoutId: "a-checkout",
    });
  });

  test("a licence tester's purchases are marked", async () => {
    const plan = await readPlan(google.sellPlan({ testPurchase: {} }));
    const photo = await readPhoto(google.sellPhoto({ testPurchaseContext: { fopType: "TEST" } }));

    expect([plan.isSandbox, photo.isSandbox]).toEqual([true, true]);
  });

  test("a state that we do not know is a failure", async () => {
    await expect(readPlan(google.sellPlan({ state: "UNSPECIFIED" }))).rejects.toThrow(
      "unknown state",
    );
  });

  test.each([400, 404, 410])("a %d is an unknown purchase", async (status) => {
    google.failures.api = status;

    expect(await readPlan(google.sellPlan())).toBeNull();
  });

  test.each([401, 403, 429, 503])("a %d is a failure", async (status) => {
    google.failures.api = status;

    await expect(readPlan(google.sellPlan())).rejects.toThrow(`Google Play answered ${status}`);
  });

  test("a key that Google refuses is a failure, not an unknown purchase", async () => {
    google.failures.token = 400;

    await expect(readPlan(google.sellPlan())).rejects.toThrow("invalid_grant");
  });

  test("one sign-in, at the given address, serves many reads", async () => {
    await readPlan(google.sellPlan());
    await readPlan(google.sellPlan());

    expect(google.signIns).toMatchObject([
      { iss: "billing@tribunetta.test", scope: "https://www.googleapis.com/auth/androidpublisher" },
    ]);
  });
});

test("only the purchase token proves a purchase", async () => {
  expect(await google.adapter.isProofOf({ purchaseId: "token" }, "token")).toBe(true);
  expect(await google.adapter.isProofOf({ purchaseId: "token" }, "other")).toBe(false);
});

describe("reading a notification", () => {
  const purchaseToken = "token";
  const SUBSCRIPTION = { kind: "subscription", transactionId: "token" };
  const CONSUMABLE = { kind: "consumable", transactionId: "token" };

  test.each([
    [{ subscriptionNotification: { notificationType: 2, purchaseToken } }, SUBSCRIPTION],
    [{ oneTimeProductNotification: { notificationType: 1, purchaseToken } }, CONSUMABLE],
    [{ voidedPurchaseNotification: { productType: 1, purchaseToken } }, SUBSCRIPTION],
    [
      { voidedPurchaseNotification: { productType: 2, purchaseToken } },
      { ...CONSUMABLE, isVoided: true },
    ],
    [{ testNotification: { version: "1.0" } }, null],
    [{ packageName: "it.altra", subscriptionNotification: { purchaseToken } }, null],
  ])("%j gives %j", async (news, hint) => {
    expect(await google.adapter.readNotification(await aPlayNotification(news))).toEqual(hint);
  });

  test.each([
    ["that Google did not sign", { key: NOT_GOOGLES_KEY }],
    ["of another Google account", { claims: { email: "altro@example.test" } }],
    ["of an unverified address", { claims: { email_verified: false } }],
    ["for another audience", { claims: { aud: "it.altra" } }],
  ])("a token %s is refused", async (name, token) => {
    const notification = await aPlayNotification({ testNotification: {} }, token);

    expect(await deliver(server.context, "google", notification)).toBe(401);
  });

  test("a notification without a token is refused", async () => {
    const { body } = await aPlayNotification({ testNotification: {} });

    expect(await deliver(server.context, "google", { body })).toBe(401);
  });

  test("without Google's certificates, a notification is asked for again", async () => {
    const notification = await aPlayNotification({ testNotification: {} });
    google.failures.certificates = 403;

    expect(await deliver(server.context, "google", notification)).toBe(503);
  });
});

describe("listing voided purchases", () => {
  test("every page is read", async () => {
    google.voidedPages.push(["first"], [], ["second"]);

    expect(await google.adapter.listRefunds(LAST_WEEK)).toEqual([
      { kind: "consumable", transactionId: "first", isVoided: true },
      { kind: "consumable", transactionId: "second", isVoided: true },
    ]);
  });

  test("an empty reply is an empty list", async () => {
    expect(await google.adapter.listRefunds(LAST_WEEK)).toEqual([]);
  });
});

describe("with the server", () => {
  async function payFor(user, fields) {
    const choice = { store: "google", productId: "monthly" };
    const { checkoutId } = await user.call("billing.openCheckout", choice);
    return google.sellPlan({ checkoutId, ...fields });
  }

  async function notify({ token }) {
    const news = { subscriptionNotification: { purchaseToken: token } };
    return deliver(server.context, "google", await aPlayNotification(news));
  }

  test("a purchase is acknowledged once granted, though the app is closed", async () => {
    const sold = await payFor(await server.aReader());

    await notify(sold);

    expect(sold.sale.acknowledgementState).toBe("ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED");
  });

  test("a purchase that reached nobody is left for Google to refund", async () => {
    const sold = google.sellPlan();

    expect(await notify(sold)).toBe(200);
    expect(sold.sale.acknowledgementState).toBe("ACKNOWLEDGEMENT_STATE_PENDING");
  });

  test("a licence tester's subscription unlocks nothing while no date is set", async () => {
    const reader = await server.aReader();

    await notify(await payFor(reader, { testPurchase: {} }));

    expect(await server.read(`entitlements/${reader.id}`)).toMatchObject({ active: false });
  });

  test("a photo paid for with no checkout is a credit for whoever holds its token", async () => {
    const reader = await server.aReader();
    const { token } = google.sellPhoto();
    const transaction = { store: "google", productId: "photos_1", transactionId: token };

    const reply = await reader.call("billing.confirmPurchase", { ...transaction, proof: token });

    expect(reply).toEqual({ outcome: "credited" });
  });

  test("a payment promised in cash and never made leaves no Entitlement", async () => {
    const reader = await server.aReader();
    const lineItem = { expiryTime: undefined };

    await notify(await payFor(reader, { state: "PENDING_PURCHASE_CANCELED", lineItem }));

    expect(await server.read(`entitlements/${reader.id}`)).toBeUndefined();
  });

  test("a subscription taken out again in the Play Store goes to its earlier owner", async () => {
    const reader = await server.aReader();
    const lapsed = await payFor(reader, { state: "EXPIRED" });
    await notify(lapsed);

    await notify(
      google.sellPlan({ outOfAppPurchaseContext: { expiredPurchaseToken: lapsed.token } }),
    );

    expect(await hasAccess(server.context, reader)).toBe(true);
  });

  test("while Google throttles us, the buyer is told to try again", async () => {
    const reader = await server.aReader();
    const { token } = await payFor(reader);
    const transaction = { store: "google", transactionId: token, productId: "monthly" };
    google.failures.api = 429;

    await expect(reader.call("billing.confirmPurchase", transaction)).rejects.toMatchObject({
      code: "unavailable",
      message: "Lo store non risponde. Riprova tra poco.",
    });
  });
});
