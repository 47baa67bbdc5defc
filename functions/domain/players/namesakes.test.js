import { mayBeOnePerson } from "./namesakes.js";

const MARIO = {
  firstName: "Mario",
  lastName: "D'Alò",
  birthYear: 2012,
  clubId: "aurora",
  category: "u15",
};
const ELSEWHERE = { clubId: "borgo" };

function mayBeMario(differences) {
  return mayBeOnePerson(MARIO, { ...MARIO, ...differences });
}

test.each([
  ["his surname alone in his team", { firstName: null, birthYear: null }],
  ["his whole name typed as a surname", { firstName: null, lastName: "D’ALO MARIO" }],
  ["his name in another side of his club", { category: "u16", birthYear: null }],
  ["his name and year in another club", ELSEWHERE],
  ["his name with no year in another club", { ...ELSEWHERE, birthYear: null }],
  ["his name without its apostrophe", { ...ELSEWHERE, lastName: "Dalò" }],
])("%s may be the same player", (_, differences) => {
  expect(mayBeMario(differences)).toBe(true);
});

test.each([
  ["his twin", { firstName: "Luca" }],
  ["a namesake of another year", { birthYear: 2011 }],
  [
    "his name among another club's seniors",
    { ...ELSEWHERE, category: "promozione", birthYear: null },
  ],
  ["his surname alone in another club", { ...ELSEWHERE, firstName: null }],
])("%s is another player", (_, differences) => {
  expect(mayBeMario(differences)).toBe(false);
});
