import { entitlementFrom, grantOf, isEntitled, STAFF_GRANT, storeGrantOf } from "./entitlement.js";

const NOW = 1000;
const MONTHLY = { planId: "monthly", expiresAt: 2000 };
const YEARLY = { planId: "yearly", expiresAt: 9000 };

test("the longest grant counts", () => {
  expect(entitlementFrom("anna", { a: MONTHLY, b: YEARLY }, NOW)).toMatchObject(YEARLY);
});

test("access ends at the very instant of expiry", () => {
  const entitlement = entitlementFrom("anna", { a: MONTHLY }, NOW);

  expect([isEntitled(entitlement, 1999), isEntitled(entitlement, 2000)]).toEqual([true, false]);
});

test("a refund cuts the grant short", () => {
  expect(grantOf({ state: "refunded", expiresAt: 9000 }, NOW).expiresAt).toBe(1000);
});

test("a subscription with no end is no grant, rather than an endless one", () => {
  expect(grantOf({ state: "active", expiresAt: null }, NOW)).toBeNull();
  expect(grantOf({ state: "active" }, NOW)).toBeNull();
});

test("the staff grant does not hide a store subscription", () => {
  expect(storeGrantOf({ grants: { staff: STAFF_GRANT, a: MONTHLY } })).toEqual(MONTHLY);
});
