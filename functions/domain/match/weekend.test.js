import { nextToEnter, saturdayFor } from "./weekend.js";

test.each([
  ["Sunday", "2026-10-18", "2026-10-17"],
  ["Tuesday", "2026-10-20", "2026-10-17"],
  ["Wednesday", "2026-10-21", "2026-10-24"],
])("on %s %s the weekend is that of %s", (_, day, saturday) => {
  expect(saturdayFor(day)).toBe(saturday);
});

const aGirone = (competitionId, toEnter) => ({ competitionId, matchday: 5, toEnter });

test.each([
  ["passes over a complete one", [aGirone("A", 2), aGirone("B", 0), aGirone("C", 1)], "C"],
  ["goes on from the top", [aGirone("B", 1), aGirone("A", 2)], "B"],
  ["is never the one just saved", [aGirone("B", 0), aGirone("A", 2)], undefined],
  [
    "is not its own other matchday",
    [aGirone("A", 0), { ...aGirone("A", 2), matchday: 30 }],
    undefined,
  ],
])("the next girone %s", (_, gironi, nextId) => {
  expect(nextToEnter(gironi, aGirone("A"))?.competitionId).toBe(nextId);
});
