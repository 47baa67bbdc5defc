import fc from "fast-check";
import { paragraphsOf, readingMinutesOf, runsOf } from "./prose.js";

const playersNamed = (...names) => names.map((name, index) => ({ id: `player-${index}`, name }));

function linkedTexts(paragraph, ...names) {
  const links = runsOf(paragraph, playersNamed(...names)).filter(({ playerId }) => playerId);
  return links.map(({ text }) => text);
}

test("each line is a paragraph, and blank lines are none", () => {
  expect(paragraphsOf("Primo.\r\n\r\n  Secondo. \nTerzo.")).toEqual([
    "Primo.",
    "Secondo.",
    "Terzo.",
  ]);
});

test("450 words take 3 minutes to read", () => {
  expect(readingMinutesOf("gol ".repeat(450).trim())).toBe(3);
});

test("a player's full name is a run with their id", () => {
  expect(runsOf("Segna Mario Rossi.", playersNamed("Mario Rossi"))).toEqual([
    { text: "Segna ", playerId: null },
    { text: "Mario Rossi", playerId: "player-0" },
    { text: ".", playerId: null },
  ]);
});

test("a name inside a longer word is no link", () => {
  expect(linkedTexts("Segna Mario Rossini.", "Mario Rossi")).toEqual([]);
});

test("of two names that overlap, the whole one is the link", () => {
  expect(linkedTexts("Segna Gian Luca Riva.", "Luca Riva", "Gian Luca Riva")).toEqual([
    "Gian Luca Riva",
  ]);
});

test("a name that two players share is no link", () => {
  expect(linkedTexts("Segna Mario Rossi.", "Mario Rossi", "Mario Rossi")).toEqual([]);
});

test("a curly apostrophe finds a name that has a straight one", () => {
  expect(linkedTexts("Segna Elia D’Angiò!", "Elia D'Angiò")).toEqual(["Elia D’Angiò"]);
});

test("the runs always add up to the paragraph", () => {
  const someText = fc.string({ unit: fc.constantFrom("a", "b", " ", ".", "(", "’"), minLength: 1 });

  const property = fc.property(fc.array(someText), (names) => {
    const paragraph = names.join(" ");
    const runs = runsOf(paragraph, playersNamed(...names));
    expect(runs.map(({ text }) => text).join("")).toBe(paragraph);
  });

  fc.assert(property, { seed: 1921 });
});
