import { compareNames, nameKey, searchFieldsOf, searchTermOf, searchWordsFor } from "./search.js";

function finds(typed, name) {
  const { searchWords } = searchFieldsOf({ names: [name] });
  return searchWordsFor(typed).every((word) => searchWords[word] === true);
}

test.each(["d’angio", "D'ANGIÒ", "dangio", "angi", "nic", "nic d'ang", "angio n", "angio ni"])(
  "%s finds Niccolò D'Angiò",
  (typed) => {
    expect(finds(typed, "Niccolò D'Angiò")).toBe(true);
  },
);

test("the middle of a word finds nothing", () => {
  expect(finds("ngio", "Niccolò D'Angiò")).toBe(false);
});

test("a second word tells namesakes apart", () => {
  expect(finds("rossi mario", "Marco Rossi")).toBe(false);
});

test("punctuation alone is no search", () => {
  expect(searchWordsFor(" '. ")).toEqual([]);
});

test("every word counts", () => {
  expect(finds("Under 17 Regionali Girone B", "Under 17 Regionali Girone A Belluno")).toBe(false);
});

test.each(["u16", "under16", "U-16", "under 1", "regionale", "gir. b"])(
  "%s finds Under 16 Regionali Girone B",
  (typed) => {
    expect(finds(typed, "Under 16 Regionali Girone B")).toBe(true);
  },
);

test("Under 19 is not the start of a founding year", () => {
  expect(finds("rivabella under 19", "Rivabella 1921 Under 15")).toBe(false);
});

test.each(["ASD Aurora", "A.S.D. Aurora", "Aurora Calcio s.s.d."])(
  "%s is the whole name of Aurora",
  (typed) => {
    expect(searchTermOf(typed)).toBe("aurora");
  },
);

test("a legal form typed alone is still a search", () => {
  expect(finds("as", "Asti")).toBe(true);
});

test("an accent typed as an apostrophe is the same name", () => {
  expect(nameKey("CITTA' DI VALMORA")).toBe(nameKey("Città di Valmora"));
});

test("names sort without regard to case or accents", () => {
  expect(["zena", "Èlite", "Borgo"].sort(compareNames)).toEqual(["Borgo", "Èlite", "zena"]);
});
