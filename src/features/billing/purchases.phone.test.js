import { aStorage } from "../../../tests/support/storage.js";
import { callServer } from "../../lib/callServer.js";
import { confirmUnfinished } from "./purchases.js";

jest.mock("../../lib/callServer.js");
jest.mock("../../lib/firestore.js");
jest.mock("../account/ensureUser.js");

function aPhoneWithOneUnfinishedPayment() {
  const unfinished = new Set([{ transactionId: "1", checkoutId: "1", productId: "photos_1" }]);
  const billing = {
    getTransactions: jest.fn(async () => [...unfinished]),
    finish: async (transaction) => unfinished.delete(transaction),
  };
  callServer.mockResolvedValue({ outcome: "granted" });
  return { firebase: {}, storage: aStorage(), billing };
}

test("of two checks at once, only one confirms the payment", async () => {
  const services = aPhoneWithOneUnfinishedPayment();

  const results = await Promise.all([confirmUnfinished(services), confirmUnfinished(services)]);

  expect(results).toMatchObject([{ isAnyGranted: true }, { isAnyGranted: false }]);
});

test("a check that fails does not stop the next one", async () => {
  const services = aPhoneWithOneUnfinishedPayment();
  services.billing.getTransactions.mockRejectedValueOnce(new Error("The store is closed."));
  await expect(confirmUnfinished(services)).rejects.toThrow("The store is closed.");

  expect(await confirmUnfinished(services)).toMatchObject({ isAnyGranted: true });
});
