import { groupByMatch, outcomeOf } from "./purchases.js";

function aPurchase(matchId, photoIds, refundedAt = null) {
  const items = photoIds.map((id) => ({ id, kind: "photo", createdAt: id }));
  return { matchId, items, refundedAt };
}

function photoIdsByMatch(purchases) {
  return groupByMatch(purchases).map(({ id, photos }) => [id, photos.map((photo) => photo.id)]);
}

test("purchases of one match are listed together, in the gallery's order", () => {
  const purchases = [aPurchase("derby", [3]), aPurchase("cup", [9]), aPurchase("derby", [1])];

  expect(photoIdsByMatch(purchases)).toEqual([
    ["derby", [1, 3]],
    ["cup", [9]],
  ]);
});

test("a refunded purchase is listed as a refund, without its photos", () => {
  const refunded = aPurchase("derby", [1], 1000);

  expect(groupByMatch([refunded])).toMatchObject([{ photos: [], refunds: [refunded] }]);
});

test("a purchase that a takedown has emptied is not listed", () => {
  expect(groupByMatch([aPurchase("derby", [])])).toEqual([]);
});

describe.each([
  ["pending", { data: "pending" }],
  ["unconfirmed", { error: { code: "unconfirmed" } }],
])("a payment left %s", (name, outcome) => {
  const buying = { ...outcome, variables: { mediaIds: ["goal"] } };

  test("leads back to the choice when it closes without its photos", () => {
    expect(outcomeOf(buying, new Set(), [])).toBeNull();
  });

  test("is delivered once its photos arrive", () => {
    expect(outcomeOf(buying, new Set(["goal"]), [])).toBe("granted");
  });
});

test("an order refused for a photo already owned is no new purchase", () => {
  const buying = { error: { code: "failed-precondition" }, variables: { mediaIds: ["goal"] } };

  expect(outcomeOf(buying, new Set(["goal"]), [])).toBeNull();
});
