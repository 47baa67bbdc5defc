import { areNamesNear } from "./matchClubs.js";

test.each([
  ["Atletico Pratolungo", "Atl. Pratolungo", true],
  ["Atletico Pratolungo", "Pratolungo", true],
  ["A.S.D. Rivabella Calcio 1921", "Rivabella", true],
  ["Castelvento", "Castel Vneto", true],
  ["Atletico Pratolungo", "Atletico Portalba", false],
  ["Real Serralta", "Virtus Serralta", false],
  ["Alba", "Elba", false],
])("%s and %s are near, in either order: %s", (first, second, areNear) => {
  expect([areNamesNear(first, second), areNamesNear(second, first)]).toEqual([areNear, areNear]);
});
