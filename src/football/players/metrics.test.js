import { basisOf } from "./metrics.js";

test("a profile says how many matches its ratios rest on", () => {
  expect(basisOf({ appearances: 1, matchesWithoutLineup: 4 })).toBe(
    "Presenze, minuti e medie su 1 partita con formazione. Gol e cartellini contano anche 4 partite senza formazione.",
  );
});
