import { basisOf, readingOf } from "./metrics.js";

test("a profile says how many matches its ratios rest on", () => {
  expect(basisOf({ appearances: 1, matchesWithoutLineup: 4 })).toBe(
    "Presenze, minuti e medie su 1 partita con formazione. Gol e cartellini contano anche 4 partite senza formazione.",
  );
});

test.each([
  ["averageRating", null, "—"],
  ["averageRating", 6.5, "6,50"],
  ["averageRating", 5.73, "5,73"],
  ["goalsPer90", 1, "1,00"],
])("%s of %s reads %s", (metric, value, text) => {
  expect(readingOf({ [metric]: value }, metric).value).toBe(text);
});
