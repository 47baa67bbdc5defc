import { areNamesNear } from "./nearNames.js";

test.each([
  ["Atletico Pratolungo", "Atl. Pratolungo", true],
  ["Atletico Pratolungo", "Pratolungo", true],
  ["A.S.D. Rivabella Calcio 1921", "Rivabella", true],
  ["Castelvento", "Castel Vneto", true],
  ["Atletico Pratolungo", "Atletico Portalba", false],
  ["Real Serralta", "Virtus Serralta", false],
  ["Alba", "Elba", false],
  ["S. Fiorenzo", "San Fiorenzo", true],
  ["Acquaviva del Poggio Acad", "Acquaviva del Poggio Academy", true],
  ["San Luigi", "Sanvitese", false],
  ["San Giorgio", "Sangiorgina", false],
  ["Pro Serralta", "Prosecco", false],
  ["Virtus", "Virtus Portalba", false],
  ["Riva", "Rivabella", false],
  ["Union 91", "Union 92", false],
])("%s and %s are near, in either order: %s", (first, second, areNear) => {
  expect([areNamesNear(first, second), areNamesNear(second, first)]).toEqual([areNear, areNear]);
});
