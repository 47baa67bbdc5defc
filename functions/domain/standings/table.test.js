import { scorersOf } from "./standings.js";
import { computeTable } from "./table.js";

const RULES = {
  teams: { A: { name: "Aurora" }, B: { name: "Borgo" }, C: { name: "Colle" } },
  tieBreak: "goalDifference",
  penalties: [],
  exclusions: [],
  tieOrders: [],
};

/** Results written as "A 2-1 B", one a matchday. */
function resultsOf(...lines) {
  return lines.map((line, index) => {
    const [homeTeamId, homeScore, awayScore, awayTeamId] = line.split(/[ -]/);
    const score = { homeScore: Number(homeScore), awayScore: Number(awayScore), bothLose: false };
    return { matchday: index + 1, kickoff: index, homeTeamId, awayTeamId, ...score };
  });
}

const tableOf = (results, rules, view) => computeTable({ ...RULES, ...rules }, results, view);
const rankingOf = (table) => table.map(({ teamId, points }) => `${teamId} ${points}`);
const rowOf = (teamId, table) => table.find((row) => row.teamId === teamId);

test("a win is 3 points, a draw 1, and goal difference splits a tie", () => {
  expect(rankingOf(tableOf(resultsOf("A 2-1 B", "B 0-0 C")))).toEqual(["A 3", "C 1", "B 1"]);
});

test("goals scored split a tie on goal difference", () => {
  expect(rankingOf(tableOf(resultsOf("A 1-0 C", "B 3-2 C")))).toEqual(["B 3", "A 3", "C 0"]);
});

test("every team is listed from the start, by name", () => {
  const teams = { A: { name: "Zeta" }, B: { name: "Èlite" }, C: { name: "borgo" } };

  expect(rankingOf(tableOf([], { teams }))).toEqual(["C 0", "B 0", "A 0"]);
});

test.each([
  ["goalDifference", ["B 3", "A 3", "C 0"]],
  ["headToHead", ["A 3", "B 3", "C 0"]],
])("with the %s tie-break, A–B 1–0 and B–C 5–0 rank %j", (tieBreak, ranking) => {
  expect(rankingOf(tableOf(resultsOf("A 1-0 B", "B 5-0 C"), { tieBreak }))).toEqual(ranking);
});

test("head to head, the goal difference between the tied teams comes before the overall one", () => {
  const results = resultsOf("A 3-0 B", "B 1-0 A", "A 1-0 C", "B 9-0 C");

  expect(rankingOf(tableOf(results, { tieBreak: "headToHead" }))).toEqual(["A 6", "B 6", "C 0"]);
});

test("3 wins, a draw and a 1-point penalty are 9 points", () => {
  const results = resultsOf("A 1-0 B", "A 1-0 C", "B 0-1 A", "C 0-0 A");

  expect(rowOf("A", tableOf(results, { penalties: [{ teamId: "A", points: 1 }] })).points).toBe(9);
});

test.each(["A", "B"])("when both lose 0–3, %s has lost 1, scored 0 and conceded 3", (teamId) => {
  const [result] = resultsOf("A 0-3 B");

  expect(rowOf(teamId, tableOf([{ ...result, bothLose: true }]))).toMatchObject({
    lost: 1,
    gf: 0,
    ga: 3,
    points: 0,
  });
});

describe("a withdrawn team", () => {
  const table = tableOf(resultsOf("A 4-0 B", "A 1-0 C"), { exclusions: [{ teamId: "B" }] });

  test("takes its matches away from its opponents", () => {
    expect(rowOf("A", table)).toMatchObject({ played: 1, gf: 1, points: 3 });
  });

  test("is listed last, with no position", () => {
    expect(table.at(-1)).toMatchObject({ teamId: "B", position: null, played: 0 });
  });
});

describe("a match recovered after later matchdays", () => {
  const [first, ...later] = resultsOf("A 0-1 B", "A 1-0 C", "B 0-0 A");
  const results = [{ ...first, kickoff: 99 }, ...later];

  test("counts under its own matchday", () => {
    expect(rankingOf(tableOf(results, {}, { matchday: 1 }))).toEqual(["B 3", "C 0", "A 0"]);
  });

  test("is the newest result of the form", () => {
    expect(rowOf("A", tableOf(results)).form).toEqual(["won", "drawn", "lost"]);
  });
});

test("the form holds the last five results", () => {
  const results = resultsOf("A 0-1 B", ...Array(5).fill("A 1-0 B"));

  expect(rowOf("A", tableOf(results)).form).toEqual(Array(5).fill("won"));
});

test("the away table counts away matches alone", () => {
  expect(rankingOf(tableOf(resultsOf("A 2-1 B", "A 0-1 C"), {}, { side: "away" }))).toEqual([
    "C 3",
    "A 0",
    "B 0",
  ]);
});

test("a scorer who changed club within the league is listed once, with all his goals", () => {
  const goalsFor = (teamId, count) =>
    Array(count).fill({ playerId: "riva", name: "Riva", teamId, isPenalty: false });
  const [before, after] = resultsOf("A 5-0 C", "B 3-0 C");
  const matches = {
    late: { result: after, goals: goalsFor("B", 3) },
    early: { result: before, goals: goalsFor("A", 5) },
  };

  expect(scorersOf({ rules: RULES, matches })).toEqual([
    { playerId: "riva", name: "Riva", teamId: "B", goals: 8, penalties: 0 },
  ]);
});

describe("the order that Borgo won over Aurora", () => {
  const LEVEL = ["A 1-0 C", "B 1-0 C"];
  const LEVEL_ON_POINTS = ["A 3-0 C", "B 1-0 C"];

  function orderOf(reason, lines, view) {
    const tieOrders = [{ reason, teamIds: ["B", "A"] }];
    return tableOf(resultsOf(...lines), { tieOrders }, view).map(({ teamId }) => teamId);
  }

  test("by lots holds when they are level on all counts", () => {
    expect(orderOf("lots", LEVEL)).toEqual(["B", "A", "C"]);
  });

  test("by lots gives way to a better goal difference", () => {
    expect(orderOf("lots", LEVEL_ON_POINTS)).toEqual(["A", "B", "C"]);
  });

  test("in a decider holds whatever their goals", () => {
    expect(orderOf("decider", LEVEL_ON_POINTS)).toEqual(["B", "A", "C"]);
  });

  test("in a decider gives way to more points", () => {
    expect(orderOf("decider", ["A 1-0 C", "B 0-0 C"])).toEqual(["A", "B", "C"]);
  });

  test("leaves a team between them in its place", () => {
    expect(orderOf("decider", ["A 3-0 B", "B 1-0 C", "C 1-0 A"])).toEqual(["B", "C", "A"]);
  });

  test("does not reach back to an earlier matchday", () => {
    expect(orderOf("lots", [...LEVEL, "A 0-0 B"], { matchday: 2 })).toEqual(["A", "B", "C"]);
  });
});
