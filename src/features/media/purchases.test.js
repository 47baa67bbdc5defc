import { groupByMatch, isDelivered } from "./purchases.js";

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

test("a refunded purchase is not listed", () => {
  expect(photoIdsByMatch([aPurchase("derby", [1], 1000)])).toEqual([]);
});

describe.each([
  ["pending", { data: "pending" }],
  ["unconfirmed", { error: { code: "unconfirmed" } }],
])("a payment left %s", (name, outcome) => {
  const buying = { ...outcome, variables: { mediaIds: ["goal"] } };

  test("is not delivered before its photos arrive", () => {
    expect(isDelivered(buying, new Set())).toBe(false);
  });

  test("is delivered once its photos arrive", () => {
    expect(isDelivered(buying, new Set(["goal"]))).toBe(true);
  });
});

test("an order refused for a photo already owned is no new purchase", () => {
  const buying = { error: { code: "failed-precondition" }, variables: { mediaIds: ["goal"] } };

  expect(isDelivered(buying, new Set(["goal"]))).toBe(false);
});
