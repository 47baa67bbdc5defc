import { formatAge, formatLongDay, formatShortDay } from "./dates.js";

test("a long day is written out in Italian", () => {
  expect(formatLongDay("2026-10-18")).toBe("domenica 18 ottobre 2026");
});

test.each([
  ["2026-10-18", "oggi"],
  ["2026-10-19", "domani"],
  ["2026-10-17", "ieri"],
  ["2026-10-25", "dom 25 ott"],
  ["2025-10-25", "25 ott 2025"],
])("on 18 October 2026, %s is “%s”", (day, text) => {
  expect(formatShortDay(day, "2026-10-18")).toBe(text);
});

test.each([
  ["2026-10-18T09:59:30Z", "poco fa"],
  ["2026-10-18T09:59:00Z", "1 minuto fa"],
  ["2026-10-18T09:15:00Z", "45 minuti fa"],
  ["2026-10-17T13:30:00Z", "ieri alle 15:30"],
])("at noon on 18 October, %s was “%s”", (instant, text) => {
  expect(formatAge(Date.parse(instant), Date.parse("2026-10-18T10:00:00Z"))).toBe(text);
});
