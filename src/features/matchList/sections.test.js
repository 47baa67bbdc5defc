import { listOrderOf } from "../../../functions/domain/competitions/directory.js";
import { categoryFilterOf, idsToKeepOf, sectionsOf } from "./sections.js";

function aGirone(name, category) {
  const listOrder = listOrderOf({ name, category });
  return { id: name, seriesId: name, name, category, listOrder, matchCount: 9 };
}

const SMALL_DAY = [aGirone("B", "u14"), aGirone("A", "u14"), aGirone("Z", "eccellenza")];
const LARGE_DAY = [...SMALL_DAY, ...[..."CDE"].map((name) => aGirone(name, "u14"))];

function sectionsFor(day, options) {
  const defaults = { category: null, followedSeriesIds: [], choices: {}, keptOpenIds: [] };
  return sectionsOf(day, { ...defaults, ...options });
}

const namesOf = (sections) => sections.map(({ name }) => name).join("");
const openNamesOf = (sections) => namesOf(sections.filter(({ isOpen }) => isOpen));

test("competitions are listed from the top category down", () => {
  expect(namesOf(sectionsFor(SMALL_DAY))).toBe("ZAB");
});

test("a followed competition comes first", () => {
  expect(namesOf(sectionsFor(SMALL_DAY, { followedSeriesIds: ["B"] }))).toBe("BZA");
});

test("a small day needs no unfolding", () => {
  expect(openNamesOf(sectionsFor(SMALL_DAY))).toBe("ZAB");
});

test("a large day opens only what the reader follows", () => {
  expect(openNamesOf(sectionsFor(LARGE_DAY, { followedSeriesIds: ["D"] }))).toBe("D");
});

test("a reader who follows everything gets the first four open", () => {
  expect(openNamesOf(sectionsFor(LARGE_DAY, { followedSeriesIds: [..."ABCDEZ"] }))).toBe("ZABC");
});

test("what the reader opened or folded stays so", () => {
  const options = { followedSeriesIds: ["D"], choices: { D: false, A: true } };

  expect(openNamesOf(sectionsFor(LARGE_DAY, options))).toBe("A");
});

test("the reader can fold a card that was kept open", () => {
  const options = { keptOpenIds: ["A", "B"], choices: { A: false } };

  expect(openNamesOf(sectionsFor(LARGE_DAY, options))).toBe("B");
});

test("a card that the reader opens does not take the place of one that was kept open", () => {
  expect(idsToKeepOf([..."ABCDE"], { A: true })).toEqual([..."BCDE"]);
});

test("a category's only competition is open", () => {
  expect(sectionsFor(LARGE_DAY, { category: "eccellenza" })).toMatchObject([
    { id: "Z", isOpen: true },
  ]);
});

test("only the categories that play are offered", () => {
  expect(categoryFilterOf(SMALL_DAY, null).options).toEqual([
    { value: "eccellenza", label: "Eccellenza" },
    { value: "u14", label: "Under 14" },
  ]);
});

test("a category that does not play stops filtering", () => {
  expect(categoryFilterOf(SMALL_DAY, "u15").value).toBeNull();
});
