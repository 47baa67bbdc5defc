import { hasOutgrown, nextCategoryOf, seasonAfter } from "./season.js";

test("the season after 2026/27 is 2027/28", () => {
  expect(seasonAfter("2026/27")).toBe("2027/28");
});

test("squads climb from Under 14 to Under 19, and no further", () => {
  const categories = ["u14", "u15", "u16", "u17", "u19", "eccellenza"];

  expect(categories.map(nextCategoryOf)).toEqual(["u15", "u16", "u17", "u19", null, null]);
});

test.each([
  [2011, true],
  [2012, false],
  [null, false],
])("born in %s, a player has outgrown Under 15 in 2026/27: %s", (birthYear, expected) => {
  expect(hasOutgrown({ birthYear }, "u15", "2026/27")).toBe(expected);
});
