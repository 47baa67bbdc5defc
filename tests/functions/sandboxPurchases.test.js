import { DAY } from "../../functions/domain/time.js";
import { endSandboxPurchases } from "../../functions/features/billing/rechecks.js";
import { hasAccess, shopper } from "../support/billing.js";
import { aServer } from "../support/server.js";
import { aShop, canDownload } from "../support/shop.js";

// Every purchase of the stand-in store is a sandbox one.

describe("with no date set, a sandbox purchase", () => {
  const server = aServer({ sandboxUntil: undefined });

  test("is answered with the reason why it does not count", async () => {
    const tester = await server.aReader();

    const reply = await tester.call("billing.confirmPurchase", await shopper.pay(tester, "yearly"));

    expect(reply).toEqual({ outcome: "sandboxClosed" });
  });

  test("gives no subscription", async () => {
    const tester = await server.aReader();

    await shopper.buy(tester, "yearly");

    expect(await server.read(`entitlements/${tester.id}`)).toMatchObject({ active: false });
  });

  test("gives neither a photo nor a credit", async () => {
    const [shop, tester] = await Promise.all([aShop(server, 1), server.aReader()]);

    await shop.buy(tester, shop.photos);

    expect([await shop.purchasesOf(tester), await shop.creditsOf(tester)]).toEqual([[], []]);
  });
});

async function aTesterPastTheDate() {
  const server = aServer({ sandboxUntil: Date.now() + DAY });
  const [shop, tester] = await Promise.all([aShop(server, 2), server.aReader()]);
  await shopper.buy(tester, "yearly");
  await shop.buy(tester, [shop.photos[0]]);
  await tester.call("billing.confirmPurchase", await shopper.payAtStore({ productId: "photos_1" }));
  server.letTimePass(DAY);
  return { server, shop, tester };
}

describe("as soon as the date passes", () => {
  let server, shop, tester;

  beforeAll(async () => {
    ({ server, shop, tester } = await aTesterPastTheDate());
  });

  test("a sandbox subscription unlocks nothing", async () => {
    expect(await hasAccess(server.context, tester)).toBe(false);
  });

  test("a sandbox photo no longer downloads", async () => {
    expect(await canDownload(tester, shop.photos[0])).toBe(false);
  });

  test("a sandbox credit cannot be spent", async () => {
    const [credit] = await shop.creditsOf(tester);

    await expect(shop.spend(tester, credit, [shop.photos[1]])).rejects.toThrow("non è più valido");
  });

  test("staff still read everything", async () => {
    expect(await hasAccess(server.context, shop.editor)).toBe(true);
  });
});

test.each([
  ["the hourly job", ({ server }) => endSandboxPurchases(server.context)],
  ["a refresh by the phone", ({ tester }) => tester.call("billing.refreshEntitlement", {})],
])("past the date, %s stores that sandbox purchases have ended", async (name, run) => {
  const { server, shop, tester } = await aTesterPastTheDate();

  await run({ server, tester });

  expect(await server.read(`entitlements/${tester.id}`)).toMatchObject({ active: false });
  expect(await shop.purchasesOf(tester)).toMatchObject([{ refundedAt: expect.any(Number) }]);
});
