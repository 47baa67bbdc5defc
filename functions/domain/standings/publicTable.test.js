import { computeLiveTable } from "./liveTable.js";
import { packTable, unpackTable } from "./publicTable.js";
import { computeTable } from "./table.js";

const RULES = {
  teams: { c: { name: "Colle" }, a: { name: "Aurora" }, b: { name: "Borgo" } },
  tieBreak: "headToHead",
  penalties: [],
  exclusions: [],
  tieOrders: [],
};

function aResult(homeTeamId, homeScore, awayScore, awayTeamId, overrides) {
  const sides = { homeTeamId, awayTeamId, teamIds: [homeTeamId, awayTeamId] };
  return { ...sides, homeScore, awayScore, matchday: 1, kickoff: 1, bothLose: false, ...overrides };
}

describe("a packed table", () => {
  const results = [
    aResult("a", 2, 1, "b", { matchday: 1, kickoff: 900 }),
    aResult("b", 0, 12, "c", { matchday: 2, kickoff: 200 }),
    aResult("c", 0, 3, "a", { matchday: 3, kickoff: 300, bothLose: true }),
  ];

  test.each([{}, { matchday: 2 }, { side: "away" }])("gives the same rows for %j", (view) => {
    const table = unpackTable(packTable(RULES, results));

    expect(computeTable(table, table.results, view)).toEqual(computeTable(RULES, results, view));
  });

  test("does not depend on the order in which its teams arrive", () => {
    const { a, b, c } = RULES.teams;

    const table = unpackTable({ ...packTable(RULES, results), teams: { b, a, c } });

    expect(table.results[0]).toMatchObject({ homeTeamId: "b", awayTeamId: "c" });
  });
});

describe("the live table after Aurora 1–0 Borgo", () => {
  const played = aResult("a", 1, 0, "b");
  const colleLeading = aResult("a", 0, 2, "c", { matchday: 2, kickoff: 2 });
  const tableWith = (match) => computeLiveTable(RULES, [played], [match]);

  test("moves up a team that is winning, and down the one that it passes", () => {
    expect(tableWith(colleLeading)).toMatchObject([
      { teamId: "c", points: 3, placesGained: 1 },
      { teamId: "a", points: 3, placesGained: -1 },
      { teamId: "b", points: 0, placesGained: 0 },
    ]);
  });

  test("gives each side the score from its own point of view", () => {
    expect(tableWith(colleLeading).map(({ liveResult }) => liveResult)).toEqual([
      { gf: 2, ga: 0, outcome: "won" },
      { gf: 0, ga: 2, outcome: "lost" },
      null,
    ]);
  });

  test("counts once a match that has ended and is still listed as live", () => {
    expect(tableWith(played)[0]).toMatchObject({ teamId: "a", played: 1, liveResult: null });
  });

  test("leaves out a play-off", () => {
    const playOff = { ...colleLeading, stage: { followsLeague: true } };

    expect(tableWith(playOff)[0]).toMatchObject({ teamId: "a", played: 1 });
  });
});

test("nobody gains or loses a place on the first matchday", () => {
  const rows = computeLiveTable(RULES, [], [aResult("a", 0, 2, "c")]);

  expect(rows.map(({ placesGained }) => placesGained)).toEqual([0, 0, 0]);
});
