import { playersNamedLike } from "./similarNames.js";

const ROSTER = ["Mario Rossi", "Luca D'Angiò", "Ivo De Luca", "Ugo Bianchi"].map((name) => ({
  name,
}));

test.each([
  ["Rosi", ["Mario Rossi"]],
  ["dangio", ["Luca D'Angiò"]],
  ["Deluca", ["Ivo De Luca"]],
  ["Bianco", ["Ugo Bianchi"]],
  ["Verdi", []],
  ["", []],
])("the surname %j may be %j", (typed, names) => {
  expect(playersNamedLike(typed, ROSTER).map(({ name }) => name)).toEqual(names);
});
