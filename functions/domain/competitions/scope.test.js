import { fitsScope, scopeOf, scopeOfCompetition, withoutScopeWords } from "./scope.js";

test.each([
  ["ecc.", ["eccellenza"]],
  ["1^ categoria", ["prima"]],
  ["2a cat.", ["seconda"]],
  ["terza gir. B", ["terza"]],
  ["U.15", ["u15"]],
  ["Juniores", ["u19"]],
  ["ALLIEVI", ["u17", "u16"]],
  ["GIOVANISSIMI UNDER 14", ["u14"]],
  ["seconda giornata", []],
  ["1° tempo", []],
])("«%s» names the categories %j", (text, categories) => {
  expect(scopeOf(text).categories).toEqual(categories);
});

test("a score is no part of the category that follows it", () => {
  expect(withoutScopeWords("2-1 1^ categoria").trim()).toBe("2-1");
});

test("a provincial heading rules out the regional league of its category", () => {
  const regional = scopeOfCompetition({ name: "Under 15 Regionali Girone A", category: "u15" });

  expect(fitsScope(regional, scopeOf("GIOVANISSIMI PROVINCIALI"))).toBe(false);
});
