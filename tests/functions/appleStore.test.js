import { DAY } from "../../functions/domain/time.js";
import { anAppleSigner } from "../support/appleCertificates.js";
import { anAppStore } from "../support/appStore.js";
import { hasAccess } from "../support/billing.js";
import { deliver } from "../support/loopbackApi.js";
import { aServer } from "../support/server.js";

const LAST_WEEK = { from: Date.now() - 7 * DAY, to: Date.now() };
const THROTTLED = { status: 429, body: { errorCode: 4290000 } };

const server = aServer({ stores: {}, sandboxUntil: 0 });
let apple;

beforeEach(async () => {
  apple = await anAppStore();
  server.context.stores.apple = apple.adapter;
});

describe("reading a purchase", () => {
  test("a subscription gives its plan, checkout and end", async () => {
    const sold = apple.sellPlan({ appAccountToken: "a-checkout", expiresDate: 1_900_000_000_000 });

    expect(await apple.adapter.readPurchase(sold)).toEqual({
      purchaseId: sold.transactionId,
      previousId: null,
      productId: "monthly",
      checkoutId: "a-checkout",
      state: "active",
      expiresAt: 1_900_000_000_000,
      willRenew: true,
      isSandbox: false,
    });
  });

  test("a renewal is the same purchase as the first payment", async () => {
    const { originalTransactionId } = apple.sellPlan();
    const renewal = apple.sellPlan({ originalTransactionId });

    expect((await apple.adapter.readPurchase(renewal)).purchaseId).toBe(originalTransactionId);
  });

  test.each([
    [2, "expired"],
    [3, "hold"],
    [5, "refunded"],
  ])("status %d is %s", async (status, state) => {
    expect(await apple.adapter.readPurchase(apple.sellPlan({ status }))).toMatchObject({ state });
  });

  test("grace lasts until its own date", async () => {
    const renewal = { autoRenewStatus: 1, gracePeriodExpiresDate: 2000 };
    const sold = apple.sellPlan({ status: 4, expiresDate: 1000, renewal });

    expect(await apple.adapter.readPurchase(sold)).toMatchObject({
      state: "grace",
      expiresAt: 2000,
    });
  });

  test("a revoked consumable is refunded", async () => {
    const sold = apple.sellPhoto({ revocationDate: 1000 });

    expect((await apple.adapter.readPurchase(sold)).state).toBe("refunded");
  });

  test("a transaction that neither environment knows is unknown", async () => {
    expect(await apple.adapter.readPurchase({ transactionId: "1" })).toBeNull();
  });

  test("another app's transaction is unknown", async () => {
    expect(await apple.adapter.readPurchase(apple.sellPlan({ bundleId: "it.altra" }))).toBeNull();
  });

  test("a sandbox purchase is found, and marked", async () => {
    const sold = apple.sellPlan({ environment: "Sandbox" });

    expect(await apple.adapter.readPurchase(sold)).toMatchObject({ isSandbox: true });
  });

  test("App Review's purchase is found before the first release", async () => {
    const sold = apple.sellPlan({ environment: "Sandbox" });
    apple.failures.Production = { status: 401, body: "Unauthenticated" };

    expect((await apple.adapter.readPurchase(sold)).state).toBe("active");
  });

  test.each([
    THROTTLED,
    { status: 401, body: "Unauthenticated" },
    { status: 500, body: { errorCode: 5000001 } },
    { status: 404, body: { errorCode: 4040004 } },
    { status: 502, body: "<html>Bad gateway</html>" },
  ])("a $status with $body is a failure, not an unknown purchase", async (failure) => {
    apple.failures.Production = failure;

    await expect(apple.adapter.readPurchase(apple.sellPlan())).rejects.toThrow(
      `The App Store answered ${failure.status}`,
    );
  });

  test("a key that Apple refuses is a failure", async () => {
    const { adapter, sellPlan } = await anAppStore({ keyId: "REVOKED" });

    await expect(adapter.readPurchase(sellPlan())).rejects.toThrow("The App Store answered 401");
  });

  test("a reply that Apple did not sign is a failure", async () => {
    const { rootFingerprint } = anAppleSigner();
    const { adapter, sellPlan } = await anAppStore({ rootFingerprint });

    await expect(adapter.readPurchase(sellPlan())).rejects.toThrow("Apple's signature");
  });
});

describe("proof of purchase", () => {
  test("a signed renewal proves its subscription", async () => {
    const purchaseId = apple.sellPlan().transactionId;
    const proof = await apple.sign(apple.sellPlan({ originalTransactionId: purchaseId }));

    expect(await apple.adapter.isProofOf({ purchaseId }, proof)).toBe(true);
  });

  test("one subscription's proof does not prove another", async () => {
    const purchaseId = apple.sellPlan().transactionId;
    const proof = await apple.sign(apple.sellPlan());

    expect(await apple.adapter.isProofOf({ purchaseId }, proof)).toBe(false);
  });

  test("a bare transaction id proves nothing", async () => {
    const purchaseId = apple.sellPlan().transactionId;

    expect(await apple.adapter.isProofOf({ purchaseId }, purchaseId)).toBe(false);
  });
});

describe("listing refunds", () => {
  test("every page is read", async () => {
    const [photo, plan] = [apple.sellPhoto(), apple.sellPlan()];
    for (const sold of [photo, plan]) {
      apple.refundPages.push([(await apple.notificationOf("REFUND", sold)).body]);
    }

    expect(await apple.adapter.listRefunds(LAST_WEEK)).toEqual([
      { kind: "consumable", transactionId: photo.transactionId },
      { kind: "subscription", transactionId: plan.transactionId },
    ]);
  });

  test("a week without refunds is an empty list", async () => {
    expect(await apple.adapter.listRefunds(LAST_WEEK)).toEqual([]);
  });
});

describe("with the server", () => {
  async function payFor(user, fields) {
    const choice = { store: "apple", productId: "monthly" };
    const { checkoutId } = await user.call("billing.openCheckout", choice);
    return apple.sellPlan({ appAccountToken: checkoutId, ...fields });
  }

  async function notify(type, sold) {
    return deliver(server.context, "apple", await apple.notificationOf(type, sold));
  }

  test("a notification alone grants the subscription to its buyer", async () => {
    const reader = await server.aReader();

    await notify("SUBSCRIBED", await payFor(reader));

    expect(await hasAccess(server.context, reader)).toBe(true);
  });

  test("a TestFlight subscription unlocks nothing while no date is set", async () => {
    const reader = await server.aReader();

    await notify("SUBSCRIBED", await payFor(reader, { environment: "Sandbox" }));

    expect(await hasAccess(server.context, reader)).toBe(false);
  });

  test("a photo paid for with no checkout is a credit for whoever holds its proof", async () => {
    const reader = await server.aReader();
    const sold = apple.sellPhoto();
    const transaction = { ...sold, store: "apple", proof: await apple.sign(sold) };

    const reply = await reader.call("billing.confirmPurchase", transaction);

    expect(reply).toEqual({ outcome: "credited" });
  });

  test("an old notification that arrives after the refund grants nothing", async () => {
    const reader = await server.aReader();

    await notify("SUBSCRIBED", await payFor(reader, { status: 5 }));

    expect(await hasAccess(server.context, reader)).toBe(false);
  });

  test("a lapsed subscription bought again from another account is that account's", async () => {
    const [first, second] = [await server.aReader(), await server.aReader()];
    const lapsed = await payFor(first, { status: 2 });
    await notify("EXPIRED", lapsed);

    await notify(
      "SUBSCRIBED",
      await payFor(second, { originalTransactionId: lapsed.transactionId }),
    );

    expect(await hasAccess(server.context, second)).toBe(true);
    expect(await hasAccess(server.context, first)).toBe(false);
  });

  test("an offer code redeemed in the App Store is granted by a restore", async () => {
    const reader = await server.aReader();
    const sold = apple.sellPlan();
    const proof = await apple.sign(sold);

    await reader.call("billing.restoreSubscription", { store: "apple", ...sold, proof });

    expect(await hasAccess(server.context, reader)).toBe(true);
  });

  test("a test notification is accepted", async () => {
    expect(await notify("TEST")).toBe(200);
  });

  test("a notification that Apple did not sign is refused", async () => {
    const signedPayload = await anAppleSigner().sign({ notificationType: "TEST" });

    expect(await deliver(server.context, "apple", { body: { signedPayload } })).toBe(401);
  });

  test("while Apple throttles us, its notification is asked for again", async () => {
    apple.failures.Production = THROTTLED;

    expect(await notify("DID_RENEW", apple.sellPlan())).toBe(503);
  });
});
