import { compareNames, matchesSearch, nameKey, searchTermFor, searchTermsOf } from "./search.js";

function finds(typed, name) {
  return searchTermsOf(name).includes(searchTermFor(typed)) && matchesSearch(name, typed);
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
  expect(searchTermFor(" '. ")).toBeNull();
});

test("an accent typed as an apostrophe is the same name", () => {
  expect(nameKey("CITTA' DI VALMORA")).toBe(nameKey("Città di Valmora"));
});

test("names sort without regard to case or accents", () => {
  expect(["zena", "Èlite", "Borgo"].sort(compareNames)).toEqual(["Borgo", "Èlite", "zena"]);
});
