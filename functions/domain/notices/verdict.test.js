import { verdictOf } from "./verdict.js";

const CHANGE = { kind: "change", day: "2026-11-21", time: "18:00" };
const MATCH = { status: "scheduled", day: "2026-11-18", time: "15:00" };

test.each([
  ["new", "is as the calendar had it", {}],
  ["new", "is postponed", { status: "postponed", wasMoved: true }],
  ["different", "has been moved before", { wasMoved: true }],
  ["different", "has its recovery", { isRecovery: true }],
])("a change is %s for a match that %s", (verdict, _, fields) => {
  expect(verdictOf(CHANGE, { ...MATCH, ...fields })).toBe(verdict);
});
