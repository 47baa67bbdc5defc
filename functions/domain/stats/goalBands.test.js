import fc from "fast-check";
import { anEvent } from "../../../tests/support/league.js";
import { aFinishedMatch } from "../../../tests/support/matchState.js";
import { sumOf } from "./arithmetic.js";
import { GOAL_BANDS, goalBandsOf } from "./goalBands.js";
import { teamPerformanceOf } from "./teamMatch.js";

test.each([
  [0, 0, "1–15"],
  [15, 0, "1–15"],
  [16, 0, "16–30"],
  [45, 2, "31–45+"],
  [46, 0, "46–60"],
  [75, 0, "61–75"],
  [90, 4, "76–90+"],
  [118, 0, "76–90+"],
])("a goal at %i+%i' is in the band %s", (minute, addedTime, band) => {
  const match = aFinishedMatch(anEvent("goal", "aurora", { minute, addedTime }));

  const { counts } = goalBandsOf(teamPerformanceOf(match, "home").scoredAt);

  expect(GOAL_BANDS[counts.indexOf(1)]).toBe(band);
});

test("an own goal is conceded by the player's side", () => {
  const match = aFinishedMatch(anEvent("ownGoal", "aurora", { minute: 20 }));

  expect(teamPerformanceOf(match, "home")).toMatchObject({ scoredAt: [], concededAt: [20] });
});

test("goals with no minute are left out, and counted", () => {
  expect(goalBandsOf([null, 5, null])).toEqual({ counts: [1, 0, 0, 0, 0, 0], untimed: 2 });
});

test("every goal is in one band or has no minute", () => {
  const someMinutes = fc.array(fc.option(fc.integer({ min: 0, max: 130 })));
  const property = fc.property(someMinutes, (minutes) => {
    const { counts, untimed } = goalBandsOf(minutes);

    expect(sumOf(counts, Number) + untimed).toBe(minutes.length);
  });
  fc.assert(property, { seed: 1921 });
});
