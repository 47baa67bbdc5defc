import { namedGoalsIn, placeScorers } from "./scorers.js";

const aPlayer = (firstName, lastName) => ({ firstName, lastName });
const ROSTERS = {
  home: [aPlayer("Ugo", "Rossi"), aPlayer("Ivo", "De Neri"), aPlayer("Leo", "Bianchi")],
  away: [aPlayer("Elia", "Verdi"), aPlayer("Pio", "Bianchi")],
};

function place(scorersText) {
  const { scorers, unknownNames } = placeScorers(
    { homeScore: 2, awayScore: 1, scorersText },
    ROSTERS,
  );
  const namesOf = (goals) => goals.map(({ player }) => player.firstName);
  return { home: namesOf(scorers.home), away: namesOf(scorers.away), unknownNames };
}

test.each([
  "2 Rossi",
  "Rossi (2)",
  "Rossi x2",
  "doppietta di Rossi",
  "Rossi 12', 45+2'",
  "Rossi e Rossi",
])("«%s» is two goals", (text) => {
  expect(namedGoalsIn(`reti: ${text}`).map(({ name }) => name)).toEqual(["Rossi", "Rossi"]);
});

test("one of a scorer's goals can be a penalty", () => {
  expect(namedGoalsIn("2 Rossi (1 rig.)").map(({ type }) => type)).toEqual(["penaltyGoal", "goal"]);
});

test("the rosters tell each scorer's side", () => {
  expect(place("marcatori: Verdi, de neri, Rossi U.")).toMatchObject({
    home: ["Ivo", "Ugo"],
    away: ["Elia"],
  });
});

test("an own goal counts for the other side", () => {
  expect(place("reti: aut. Verdi")).toMatchObject({ home: ["Elia"], away: [] });
});

test("a surname that two players have is left unnamed", () => {
  expect(place("reti: Bianchi")).toEqual({ home: [], away: [], unknownNames: ["Bianchi"] });
});

test("a side with more scorers than goals gets none", () => {
  expect(place("reti: 2 Verdi")).toEqual({ home: [], away: [], unknownNames: ["Verdi"] });
});

test("whoever was sent off is no scorer", () => {
  expect(place("reti: Rossi. Espulsi: De Neri, Verdi")).toMatchObject({ home: ["Ugo"], away: [] });
});
