import { aLeagueLedger } from "../../../tests/support/bracketInMemory.js";
import { aPlayOff } from "../../../tests/support/stages.js";
import { forecastOf } from "./forecast.js";
import { roundRobinOf } from "./roundRobin.js";

const POINTS = { A: 30, B: 25, C: 24, D: 20 };

/** Every match so far was drawn. The league has twelve. */
function forecastAfter(matchCount) {
  const played = roundRobinOf(Object.keys(POINTS), 2).slice(0, matchCount);
  const entries = played.map(({ number, pair: [homeTeamId, awayTeamId] }) => {
    const score = { homeScore: 0, awayScore: 0 };
    return { result: { matchday: number, kickoff: number, homeTeamId, awayTeamId, ...score } };
  });
  const ledger = aLeagueLedger(POINTS, { stages: [aPlayOff({ pointsGap: 10 })] });
  return forecastOf({ ...ledger, matches: { ...entries } });
}

test("from mid-season, the table gives the play-offs of today and the ties that the gap cancels", () => {
  expect(forecastAfter(6)[0].ties).toMatchObject([
    { sides: [{ teamId: "A" }, { teamId: "D" }], gap: 10, isCancelled: true },
    { sides: [{ teamId: "B" }, { teamId: "C" }], gap: 1, isCancelled: false },
  ]);
});

test("there is no forecast before mid-season", () => {
  expect(forecastAfter(5)).toEqual([]);
});

test("there is no forecast once the league is over", () => {
  expect(forecastAfter(12)).toEqual([]);
});
