import { DAY } from "../../../functions/domain/time.js";
import { aStorage } from "../../../tests/support/storage.js";
import { forgetPending, readPendingPayments, rememberPending } from "./pendingPayments.js";

const PAYMENT = {
  checkoutId: "first",
  productId: "photos_1",
  matchId: "derby",
  mediaIds: ["goal"],
};
const TRANSACTION = { transactionId: "1", checkoutId: "first", productId: "photos_1" };

async function aPhoneWaitingOn({ listsPending, transactions = [] }) {
  const storage = aStorage();
  await rememberPending(storage, PAYMENT, 0);
  return { storage, billing: { listsPending, getTransactions: async () => transactions } };
}

test("a payment that the store lists as pending has the photos that it is for", async () => {
  const transactions = [{ ...TRANSACTION, isPending: true }];
  const phone = await aPhoneWaitingOn({ listsPending: true, transactions });

  expect(await readPendingPayments(phone, 2 * DAY)).toMatchObject([
    { state: "pending", matchId: "derby", mediaIds: ["goal"] },
  ]);
});

test("a payment that the store no longer lists was refused", async () => {
  const phone = await aPhoneWaitingOn({ listsPending: true });

  expect(await readPendingPayments(phone, 1)).toEqual([]);
});

test("a payment is still shown while the store cannot be reached", async () => {
  const phone = await aPhoneWaitingOn({ listsPending: true });
  phone.billing.getTransactions = () => Promise.reject(new Error("unreachable"));

  expect(await readPendingPayments(phone, 1)).toMatchObject([{ state: "requested" }]);
});

describe("where the store lists no pending payment", () => {
  test("it is remembered for a day", async () => {
    const phone = await aPhoneWaitingOn({ listsPending: false });

    expect(await readPendingPayments(phone, DAY - 1)).toMatchObject([{ state: "requested" }]);
    expect(await readPendingPayments(phone, DAY)).toEqual([]);
  });

  test("it is shown once, as paid, after its approval", async () => {
    const phone = await aPhoneWaitingOn({ listsPending: false, transactions: [TRANSACTION] });

    expect(await readPendingPayments(phone, 1)).toMatchObject([{ state: "paid" }]);
  });

  test("it is gone once it is delivered", async () => {
    const phone = await aPhoneWaitingOn({ listsPending: false });

    await forgetPending(phone.storage, "first");

    expect(await readPendingPayments(phone, 1)).toEqual([]);
  });
});
