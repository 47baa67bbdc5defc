import { DAY } from "../../functions/domain/time.js";
import { shopper } from "../support/billing.js";
import { deliver } from "../support/loopbackApi.js";
import { aServer } from "../support/server.js";
import { aShop, canDownload } from "../support/shop.js";

const NO_CREDIT = "Questo credito è già stato usato, o non è più valido.";

const server = aServer();
let shop, first, second, third, spare, buyer;

beforeAll(async () => {
  shop = await aShop(server, 4);
  [first, second, third, spare] = shop.photos;
});
beforeEach(async () => {
  buyer = await server.aReader();
});

const confirm = async (user, transaction) =>
  (await user.call("billing.confirmPurchase", transaction)).outcome;

async function aCredit(user, productId = "photos_1") {
  const transaction = await shopper.payAtStore({ productId });
  await confirm(user, transaction);
  const [credit] = await shop.creditsOf(user);
  return { ...credit, transaction };
}

describe("a payment becomes a credit for the same product", () => {
  test("when the account's other phone paid for the photo first", async () => {
    const payment = await shop.pay(buyer, [first, second, third]);
    await shop.buy(buyer, [first]);

    expect(await confirm(buyer, payment)).toBe("credited");
    expect(await shop.creditsOf(buyer)).toMatchObject([
      { productId: "photos_3", reason: "alreadyOwned" },
    ]);
  });

  test("when it arrives at the same instant as another for the same photo", async () => {
    const payments = [await shop.pay(buyer, [first]), await shop.pay(buyer, [first])];

    const outcomes = await Promise.all(payments.map((payment) => confirm(buyer, payment)));

    expect(outcomes.sort()).toEqual(["credited", "granted"]);
  });

  test("when its order has expired", async () => {
    const payment = await shop.pay(buyer, [first], { isPending: true });
    const later = { ...server.context, now: () => Date.now() + 3 * DAY };

    await shopper.change(later, payment, "approve");

    expect(await shop.creditsOf(buyer)).toMatchObject([{ reason: "noOrder" }]);
  });

  test("when its photo has gone off sale", async () => {
    const payment = await shop.pay(buyer, [spare]);
    await shop.withdraw([spare]);

    await confirm(buyer, payment);

    expect(await shop.creditsOf(buyer)).toMatchObject([{ reason: "offSale" }]);
  });

  test("when it has no checkout, though the store told of it before the phone", async () => {
    const payment = await shopper.payAtStore({ productId: "match_video" });
    await deliver(server.context, "standIn", { body: payment });

    await confirm(buyer, payment);

    expect(await shop.creditsOf(buyer)).toMatchObject([{ productId: "match_video" }]);
  });
});

test("a payment with no checkout is not given to someone who lacks the store's proof", async () => {
  const payment = await shopper.payAtStore({ productId: "photos_1" });

  expect(await confirm(buyer, { ...payment, proof: null })).toBe("notYours");
});

describe("a credit", () => {
  test("buys a photo", async () => {
    await shop.spend(buyer, await aCredit(buyer), [second]);

    expect(await canDownload(buyer, second)).toBe(true);
  });

  test("is spent once", async () => {
    const credit = await aCredit(buyer);
    await shop.spend(buyer, credit, [first]);

    await expect(shop.spend(buyer, credit, [second])).rejects.toThrow(NO_CREDIT);
  });

  test("makes one purchase when the same choice is sent again", async () => {
    const credit = await aCredit(buyer);

    await shop.spend(buyer, credit, [first]);
    await shop.spend(buyer, credit, [first]);

    expect(await shop.purchasesOf(buyer)).toHaveLength(1);
  });

  test("does not come back when its payment is confirmed again", async () => {
    const credit = await aCredit(buyer);
    await shop.spend(buyer, credit, [first]);

    await confirm(buyer, credit.transaction);

    expect(await shop.creditsOf(buyer)).toEqual([]);
  });

  test("for one photo does not buy three", async () => {
    const spending = shop.spend(buyer, await aCredit(buyer), [first, second, third]);

    await expect(spending).rejects.toThrow("vale per 1 foto");
  });

  test("is not wasted on a photo that its holder owns", async () => {
    await shop.buy(buyer, [first]);

    await expect(shop.spend(buyer, await aCredit(buyer), [first])).rejects.toThrow(
      "già acquistato",
    );
  });

  test("cannot be spent by another account", async () => {
    const credit = await aCredit(await server.aReader());

    await expect(shop.spend(buyer, credit, [first])).rejects.toThrow(NO_CREDIT);
  });

  test("cannot be taken from a guest with the store's proof", async () => {
    const { transaction } = await aCredit(await server.aGuest());

    expect(await confirm(buyer, transaction)).toBe("notYours");
  });

  test("follows a guest into their account", async () => {
    const guest = await server.aGuest();
    const { id } = await aCredit(guest);

    await buyer.call("accounts.adoptGuest", await guest.call("accounts.issueGuestPass"));

    expect(await shop.creditsOf(buyer)).toMatchObject([{ id }]);
  });

  test("ends with a refund", async () => {
    const credit = await aCredit(buyer);

    await shopper.refund(server.context, credit.transaction);

    await expect(shop.spend(buyer, credit, [first])).rejects.toThrow(NO_CREDIT);
  });

  test("takes its photo with it when it is refunded after being spent", async () => {
    const credit = await aCredit(buyer);
    await shop.spend(buyer, credit, [first]);

    await shopper.refund(server.context, credit.transaction);

    expect(await canDownload(buyer, first)).toBe(false);
  });
});

test("a refund that the store reverses gives the photo back", async () => {
  const payment = await shop.buy(buyer, [first]);
  await shopper.refund(server.context, payment);

  await shopper.change(server.context, payment, "approve");

  expect(await canDownload(buyer, first)).toBe(true);
});
