import { birthYearsOf, isInScope, leaderboardFiltersSchema, leaderboardOf } from "./leaderboard.js";

function aPlayer(name, { birthYear = 2008, position = "FW", ...figures } = {}) {
  const defaults = { minutes: 900, goalsPer90: 0.5, averageRating: 6 };
  return { name, birthYear, position, ...defaults, ...figures };
}

function boardOf(players, filters = {}) {
  return leaderboardOf(players, leaderboardFiltersSchema.parse(filters));
}

function namesIn(players, filters) {
  return boardOf(players, filters).rows.map(({ name }) => name);
}

const AGES = [2007, 2008, 2009, null].map((birthYear) =>
  aPlayer(`born ${birthYear}`, { birthYear }),
);

test("the highest value of the chosen metric comes first", () => {
  const players = [aPlayer("Bruni", { goalsPer90: 2 }), aPlayer("Verdi", { averageRating: 7 })];

  expect(namesIn(players, { metric: "averageRating" })).toEqual(["Verdi", "Bruni"]);
});

test("equal values share a rank", () => {
  const players = [1, 0.5, 0.5, 0.2].map((goalsPer90) => aPlayer("Rossi", { goalsPer90 }));

  expect(boardOf(players).rows.map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
});

test("by default it takes 270 minutes to be listed", () => {
  const players = [aPlayer("Bruni", { minutes: 269 }), aPlayer("Verdi", { minutes: 270 })];

  expect(namesIn(players)).toEqual(["Verdi"]);
});

test("a player whose value is unknown is not listed", () => {
  const players = [aPlayer("Bruni", { averageRating: null }), aPlayer("Verdi")];

  expect(namesIn(players, { metric: "averageRating" })).toEqual(["Verdi"]);
});

test("a position keeps only its players", () => {
  const players = [aPlayer("Bruni"), aPlayer("Verdi", { position: "DF" })];

  expect(namesIn(players, { position: "DF" })).toEqual(["Verdi"]);
});

test("a birth year keeps only those born in it", () => {
  expect(namesIn(AGES, { birthYear: 2008 })).toEqual(["born 2008"]);
});

test("a birth year can take in the younger players too", () => {
  expect(namesIn(AGES, { birthYear: 2008, includesYounger: true })).toEqual([
    "born 2008",
    "born 2009",
  ]);
});

test("only known birth years are offered, youngest first", () => {
  expect(birthYearsOf(AGES)).toEqual([2009, 2008, 2007]);
});

test("a leaderboard stops at 50, and says how many qualify", () => {
  const { rows, qualifiedCount } = boardOf(Array.from({ length: 60 }, () => aPlayer("Rossi")));

  expect([rows.length, qualifiedCount]).toEqual([50, 60]);
});

test("a list by goals has the scorers whose minutes are unknown", () => {
  const players = [aPlayer("Bruni", { goals: 9, minutes: null })];

  expect(namesIn(players, { metric: "goals" })).toEqual(["Bruni"]);
});

test.each([
  ["u15", [2013, 2012], 2013],
  ["u19", [2010, 2009], 2010],
  ["eccellenza", [2008, 2007, null], 2008],
])(
  "in %s 2026/27, of those born in %j only %i plays above their age",
  (category, years, underage) => {
    const competition = { category, season: "2026/27" };
    const players = years.map((birthYear) => aPlayer(birthYear, { birthYear, competition }));

    expect(namesIn(players, { onlyUnderage: true })).toEqual([underage]);
  },
);

test("a province is one however it was typed", () => {
  const filters = leaderboardFiltersSchema.parse({ province: "Forlì" });

  expect(isInScope({ province: "FORLI'" }, filters)).toBe(true);
});

test("a cup is ranked only when it is asked for", () => {
  const cup = { id: "coppa", isCup: true };
  const isRankedWith = (filters) => isInScope(cup, leaderboardFiltersSchema.parse(filters));

  expect([isRankedWith({}), isRankedWith({ competitionId: "coppa" })]).toEqual([false, true]);
});
