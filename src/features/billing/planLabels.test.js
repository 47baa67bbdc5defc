import { formatPlanPrice, savingOf } from "./planLabels.js";

const MONTHLY = { months: 1, amount: 4.99 };

test.each([
  [1, "9 € al mese"],
  [6, "9 € ogni 6 mesi"],
  [12, "9 € all'anno"],
])("a plan of %d months reads %s", (months, expected) => {
  expect(formatPlanPrice({ months, price: "9 €" })).toBe(expected);
});

test("a saving is rounded down", () => {
  expect(savingOf({ months: 6, amount: 24.99 }, [MONTHLY])).toBe(16);
});

test("a dearer plan saves nothing", () => {
  expect(savingOf({ months: 6, amount: 35 }, [MONTHLY])).toBe(0);
});

test("no saving is claimed without a monthly plan to compare with", () => {
  expect(savingOf({ months: 12, amount: 39.99 }, [])).toBe(0);
});
