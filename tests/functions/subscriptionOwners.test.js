import { receiptRef } from "../../functions/features/billing/references.js";
import { tombstoneRef } from "../../functions/lib/tombstones.js";
import { hasAccess, shopper } from "../support/billing.js";
import { aServer } from "../support/server.js";

const server = aServer();
const { context } = server;

const restore = (user, transaction) => user.call("billing.restoreSubscription", transaction);
const deleteAccount = (user) => user.call("accounts.deleteAccount", { confirmed: true });
const accessOf = (...users) => Promise.all(users.map((user) => hasAccess(context, user)));

describe("deleting an account", () => {
  test("keeps its receipt, with the user's id nowhere, even after a renewal", async () => {
    const reader = await server.aReader();
    const transaction = await shopper.buy(reader, "monthly");

    await deleteAccount(reader);
    await shopper.change(context, transaction, "renew");

    const documents = await server.dump();
    const { path } = receiptRef(server.db, "standIn", transaction.transactionId);
    expect(documents[path]).toMatchObject({ productId: "monthly", userId: null });
    expect(JSON.stringify(documents)).not.toContain(reader.id);
  });

  test("a second time changes only when its tombstone expires", async () => {
    const reader = await server.aReader();
    await shopper.buy(reader, "monthly");
    await deleteAccount(reader);
    const before = await server.dump();

    await deleteAccount(reader);

    const { path } = tombstoneRef(server.db, reader.id);
    expect(await server.dump()).toEqual({ ...before, [path]: { expiresAt: expect.anything() } });
  });

  test("lets a restore bring its subscription to a new account", async () => {
    const [deleted, fresh] = [await server.aReader(), await server.aReader()];
    const transaction = await shopper.buy(deleted, "monthly");
    await deleteAccount(deleted);

    await restore(fresh, transaction);

    expect(await accessOf(fresh)).toEqual([true]);
  });
});

describe("a guest's subscription", () => {
  let guest;
  let reader;
  let transaction;

  beforeEach(async () => {
    [guest, reader] = [await server.aGuest(), await server.aReader()];
    transaction = await shopper.buy(guest, "monthly");
  });

  async function signIn() {
    await reader.call("accounts.adoptGuest", await guest.call("accounts.issueGuestPass"));
  }

  test("moves on a restore that carries the store's proof", async () => {
    expect(await restore(reader, transaction)).toEqual({ outcome: "granted" });
    expect(await accessOf(guest, reader)).toEqual([false, true]);
  });

  test.each([null, "inventata"])("stays when the proof is %p", async (proof) => {
    await expect(restore(reader, { ...transaction, proof })).rejects.toThrow(
      "Lo store non conferma che questo acquisto sia tuo.",
    );
    expect(await accessOf(guest, reader)).toEqual([true, false]);
  });

  test("stays when another phone only reports its renewal", async () => {
    await reader.call("billing.confirmPurchase", transaction);

    expect(await accessOf(guest, reader)).toEqual([true, false]);
  });

  test("renews for the account that restored it", async () => {
    await restore(reader, transaction);

    await shopper.change(context, transaction, "renew");

    expect(await accessOf(guest, reader)).toEqual([false, true]);
  });

  test("serves one account when two restore it at once", async () => {
    const other = await server.aReader();

    await Promise.all([restore(reader, transaction), restore(other, transaction)]);

    expect((await accessOf(guest, reader, other)).filter(Boolean)).toEqual([true]);
  });

  test("comes along on signing in", async () => {
    await signIn();

    expect(await accessOf(guest, reader)).toEqual([false, true]);
  });

  test("is still ended by a refund after signing in", async () => {
    await signIn();

    await shopper.refund(context, transaction);

    expect(await accessOf(reader)).toEqual([false]);
  });

  test("does not replace the account's longer one", async () => {
    await shopper.buy(reader, "yearly");

    await signIn();

    expect(await server.read(`entitlements/${reader.id}`)).toMatchObject({ planId: "yearly" });
  });
});

test("a registered account's subscription does not move, even with the proof", async () => {
  const [owner, other] = [await server.aReader(), await server.aReader()];
  const transaction = await shopper.buy(owner, "monthly");

  expect(await restore(other, transaction)).toEqual({ outcome: "notYours" });
  expect(await accessOf(owner, other)).toEqual([true, false]);
});
