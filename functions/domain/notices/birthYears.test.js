import { proposalsFor } from "../../../tests/support/notices.js";

const DAY = "2026-11-15";
const STAMP = "[15/11/26, 18:00:00] Gino:";

/** Where a text is placed when `home` meets Borgo in each of the categories. */
function placeOf(text, categories, home = "Alba") {
  const competitions = categories.map((name) => ({
    name,
    category: name === "esordienti" ? "other" : name,
    matches: [{ id: name, matchday: 1, date: DAY, time: "15:00", home, away: "Borgo" }],
  }));
  const proposals = proposalsFor(text, { today: DAY, competitions });
  return proposals.map(({ match, kind }) => match ?? kind).join(" ");
}

describe.each([
  "2012 Alba Borgo 2-1",
  "Alba 2012 - Borgo 2012 2-1",
  "Alba Borgo classe 2012 2-1",
  "Alba Borgo 2-1 (2012)",
  "Classe 2012\nAlba Borgo 2-1",
  `${STAMP} 2012\n${STAMP} Alba Borgo 2-1`,
])("%j", (text) => {
  test("is placed on the match of those born in that year", () => {
    expect(placeOf(text, ["eccellenza", "u15", "u14"])).toBe("u15");
  });

  test.each(["eccellenza", "u16", "u14", "esordienti"])("is a doubt in %s", (category) => {
    expect(placeOf(text, [category])).toBe("doubt");
  });
});

test.each([
  ["2014", "esordienti"],
  ["2016", "doubt"],
])("a child's year, %s, gives %s", (year, place) => {
  expect(placeOf(`${year} Alba Borgo 2-1`, ["u14", "esordienti"])).toBe(place);
});

test.each([
  ["Alba 2012", "Alba 2012 Borgo 2-1"],
  ["Alba Calcio 2012", "Alba 2012 - Borgo 2-1"],
  ["2012 Alba", "2012 Alba Borgo 2-1"],
])("the year in the name of %s is no category", (club, text) => {
  expect(placeOf(text, ["eccellenza"], club)).toBe("eccellenza");
  expect(placeOf(text, ["eccellenza", "u15"], club)).toBe("doubt");
});

test("a birth year narrows the matches of a club whose name has another", () => {
  expect(placeOf("2010 Alba 2012 Borgo 2-1", ["u17", "u15"], "Alba 2012")).toBe("u17");
});

test("a scorer's year chooses no match", () => {
  expect(placeOf("Alba Borgo 1-0 Rossi (2008)", ["eccellenza", "u19"])).toBe("doubt");
});

test("another category's year among other words is a doubt", () => {
  expect(placeOf("Alba Borgo 1-0 bravi i 2012", ["eccellenza"])).toBe("doubt");
});

test("another category's year in the sender's next message puts their result in doubt", () => {
  expect(placeOf(`${STAMP} Alba Borgo 2-1\n${STAMP} 2012`, ["eccellenza"])).toBe("doubt");
});
