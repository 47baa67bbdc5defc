import { fixtureWarningsOf } from "./fixtureWarnings.js";

const DERBY = { matchday: 3, day: "2019-09-22", homeTeamId: "aurora", awayTeamId: "borgo" };
const LEAGUE = {
  competition: {
    teams: { aurora: { name: "Aurora" }, borgo: { name: "Borgo" } },
  },
  matches: [{ ...DERBY, id: "derby" }],
};

test("a team that already plays on the matchday is named", () => {
  expect(fixtureWarningsOf({ ...DERBY, homeTeamId: "colle" }, LEAGUE)).toEqual([
    "Borgo ha già una partita nella 3ª giornata.",
  ]);
});

test("a match that is being edited does not clash with itself", () => {
  expect(fixtureWarningsOf(DERBY, { ...LEAGUE, matchId: "derby" })).toEqual([]);
});
