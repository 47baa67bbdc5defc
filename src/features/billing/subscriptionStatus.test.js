import { entitlementFrom, STAFF_GRANT } from "../../../functions/domain/shop/entitlement.js";
import { subscriptionStatusOf } from "./subscriptionStatus.js";

const END = Date.parse("2026-10-17T22:30:00Z");
const BEFORE = END - 1;

function statusAt(now, fields, otherGrants) {
  const paid = { planId: "monthly", expiresAt: END, state: "active", willRenew: true, ...fields };
  return subscriptionStatusOf(entitlementFrom("anna", { paid, ...otherGrants }, BEFORE), now);
}

test("a running subscription names the Italian day of its renewal", () => {
  expect(statusAt(BEFORE).sentence).toBe("Si rinnova domenica 18 ottobre 2026.");
});

test("a cancelled one says until when it lasts", () => {
  expect(statusAt(BEFORE, { willRenew: false }).sentence).toBe(
    "Vale fino a domenica 18 ottobre 2026, poi non si rinnova.",
  );
});

test("in grace, it asks for payment", () => {
  expect(statusAt(BEFORE, { state: "grace" }).label).toBe("Da pagare");
});

test("on hold, it leads to the store and not to a second subscription", () => {
  const { canManage, canSubscribe } = statusAt(END, { state: "hold" });

  expect({ canManage, canSubscribe }).toEqual({ canManage: true });
});

test("past its date it has expired, before the server says so", () => {
  expect(statusAt(END)).toMatchObject({ label: "Scaduto", canSubscribe: true });
});

test("a refund is told apart from an expiry", () => {
  expect(statusAt(END, { state: "refunded" }).label).toBe("Rimborsato");
});

test("an editor who also pays can manage what they pay for", () => {
  expect(statusAt(BEFORE, {}, { staff: STAFF_GRANT }).canManage).toBe(true);
});

test("an editor whose subscription has ended still reads for free", () => {
  expect(statusAt(END, {}, { staff: STAFF_GRANT }).label).toBe("Incluso");
});
