import { saturdayFor } from "./weekend.js";

test.each([
  ["Sunday", "2026-10-18", "2026-10-17"],
  ["Tuesday", "2026-10-20", "2026-10-17"],
  ["Wednesday", "2026-10-21", "2026-10-24"],
])("on %s %s a club shows the weekend of %s", (_, day, saturday) => {
  expect(saturdayFor(day)).toBe(saturday);
});
