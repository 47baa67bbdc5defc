import { surnameTermsOf, termsOfText } from "./textTerms.js";

function isFound(lastName, text) {
  return surnameTermsOf({ lastName }).some((term) => termsOfText(text).includes(term));
}

test.each([
  ["D'Angiò", "Segna D’ANGIO."],
  ["De Luca", "Il cross di de Luca"],
  ["De Luca", "Il cross di Deluca"],
  ["Rossi Bianchi", "Para tutto Bianchi"],
  ["Li", "Raddoppia Li"],
])("%s is found in «%s»", (lastName, text) => {
  expect(isFound(lastName, text)).toBe(true);
});

test.each([
  ["De Luca", "Segna Luca Neri"],
  ["Rossi", "Segna Rossini"],
])("%s is not found in «%s»", (lastName, text) => {
  expect(isFound(lastName, text)).toBe(false);
});
