import { shieldInitialsOf } from "./shield.js";

test.each([
  ["Atletico Pratolungo", "AP"],
  ["A.S.D. Città di Portalba", "CP"],
  ["Villa d'Arno Calcio", "VA"],
  ["Rivabella 1921", "RI"],
  ["Unione Sportiva Marinalta", "MA"],
  ["U.S. 1913", "US"],
])("the shield of %s reads %s", (name, initials) => {
  expect(shieldInitialsOf(name)).toBe(initials);
});
