import { DAY } from "../../functions/domain/time.js";
import { recheckRefunds, recheckSubscriptions } from "../../functions/features/billing/rechecks.js";
import { recordPurchase } from "../../functions/features/billing/recordPurchase.js";
import { hasAccess, shopper } from "../support/billing.js";
import { deliver } from "../support/loopbackApi.js";
import { aServer } from "../support/server.js";

const OVER_A_MONTH = 32 * DAY;

let server;
let reader;
let transaction;

beforeEach(async () => {
  server = aServer();
  reader = await server.aReader();
  transaction = await shopper.buy(reader, "monthly");
});

const isSubscribed = () => hasAccess(server.context, reader);

async function storeTells(event) {
  await shopper.changeUnnoticed(transaction, event);
  await deliver(server.context, "standIn", { body: transaction });
}

test("a month's subscription ends by itself", async () => {
  server.letTimePass(OVER_A_MONTH);

  expect(await isSubscribed()).toBe(false);
});

test("a renewal adds a month", async () => {
  await storeTells("renew");
  server.letTimePass(OVER_A_MONTH);

  expect(await isSubscribed()).toBe(true);
});

test.each(["stopRenewal", "grace"])("%s keeps access", async (event) => {
  await storeTells(event);

  expect(await isSubscribed()).toBe(true);
});

test.each(["hold", "expire", "refund"])("%s ends access at once", async (event) => {
  await storeTells(event);

  expect(await isSubscribed()).toBe(false);
});

test("paying after a hold brings access back", async () => {
  await storeTells("hold");
  await storeTells("renew");

  expect(await isSubscribed()).toBe(true);
});

test("a refunded transaction, sent again, grants nothing", async () => {
  await storeTells("refund");

  expect(await reader.call("billing.confirmPurchase", transaction)).toEqual({ outcome: "ended" });
  expect(await isSubscribed()).toBe(false);
});

test("the refund of an old subscription leaves the new one running", async () => {
  await storeTells("expire");
  await shopper.buy(reader, "yearly");

  await storeTells("refund");

  expect(await isSubscribed()).toBe(true);
});

test("a slow reply from before the refund does not bring access back", async () => {
  const checkedAt = server.context.now() - 1;
  const slowReply = await server.context.stores.standIn.readPurchase(transaction);
  await storeTells("refund");

  await recordPurchase(server.context, { ...slowReply, store: "standIn", checkedAt });

  expect(await isSubscribed()).toBe(false);
});

describe("when a notification is lost", () => {
  test("the app's refresh finds the renewal", async () => {
    await shopper.changeUnnoticed(transaction, "renew");
    server.letTimePass(OVER_A_MONTH);

    await reader.call("billing.refreshEntitlement");

    expect(await isSubscribed()).toBe(true);
  });

  test("the app's refresh marks a lapsed Entitlement, though the store is off", async () => {
    server.context.stores = {};
    server.letTimePass(OVER_A_MONTH);

    await reader.call("billing.refreshEntitlement");

    expect(await server.read(`entitlements/${reader.id}`)).toMatchObject({ active: false });
  });

  test("the hourly check finds the renewal", async () => {
    await shopper.changeUnnoticed(transaction, "renew");
    server.letTimePass(OVER_A_MONTH);

    await recheckSubscriptions(server.context);

    expect(await isSubscribed()).toBe(true);
  });

  test("the nightly check finds the refund", async () => {
    await shopper.changeUnnoticed(transaction, "refund");
    // The stand-in's own list holds the refunds of every other test too.
    server.context.stores.standIn.listRefunds = async () => [
      { ...transaction, kind: "subscription" },
    ];

    await recheckRefunds(server.context);

    expect(await isSubscribed()).toBe(false);
  });
});

test("the hourly check does not ask about a subscription that has ended", async () => {
  await storeTells("expire");
  const readPurchase = jest.spyOn(server.context.stores.standIn, "readPurchase");
  server.letTimePass(OVER_A_MONTH);

  await recheckSubscriptions(server.context);

  expect(readPurchase).not.toHaveBeenCalled();
});
