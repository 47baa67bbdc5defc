import fc from "fast-check";
import { labelledIndexes, plotOf, rankTicksFor, segmentsOf, ticksFor } from "./geometry.js";

const GOALS = { atLeast: [0, 2], smallestStep: 1 };
const RATINGS = { atLeast: [5.5, 7], smallestStep: 0.5 };

test.each([
  ["no point", [], GOALS, [0, 1, 2]],
  ["one point", [6.25], RATINGS, [5.5, 6, 6.5, 7]],
  ["equal values", [0, 0, 0], GOALS, [0, 1, 2]],
  ["an unknown value", [null, 6], RATINGS, [5.5, 6, 6.5, 7]],
  ["a season of minutes", [3420], GOALS, [0, 1000, 2000, 3000, 4000]],
])("an axis has round ticks with %s", (name, values, scale, ticks) => {
  expect(ticksFor(values, scale)).toEqual(ticks);
});

test("every value is drawn inside the plot, under at most 6 ticks", () => {
  const hundredths = fc.integer({ min: 0, max: 500_000 }).map((value) => value / 100);
  const property = fc.property(fc.array(hundredths, { minLength: 1 }), (values) => {
    const ticks = ticksFor(values, { atLeast: [0, 0.4], smallestStep: 0.1 });

    expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
    expect(ticks.length).toBeLessThanOrEqual(6);
  });
  fc.assert(property, { seed: 1921 });
});

test.each([
  [1, [2, 1]],
  [3, [3, 2, 1]],
  [16, [16, 12, 8, 4, 1]],
  [17, [17, 10, 5, 1]],
  [20, [20, 15, 10, 5, 1]],
])("a ranking of %i runs from the last place up to the first", (lastPlace, ticks) => {
  expect(rankTicksFor(lastPlace)).toEqual(ticks);
});

test("first place is at the top of the plot", () => {
  const plot = plotOf({ width: 294, count: 38, ticks: rankTicksFor(20) });

  expect([plot.yOf(1), plot.yOf(20)]).toEqual([plot.top, plot.bottom]);
});

test("a single point stands in the middle", () => {
  const plot = plotOf({ width: 294, count: 1, ticks: [0, 1] });

  expect(plot.xOf(0)).toBe((plot.left + plot.right) / 2);
});

test("38 matchdays on a small phone are labelled one in four, ending with the last", () => {
  const labels = Array.from({ length: 38 }, (_, index) => String(index + 1));
  const { slotWidth } = plotOf({ width: 294, count: 38, ticks: rankTicksFor(20) });

  const shown = labelledIndexes(labels, slotWidth).map((index) => labels[index]);

  expect(shown).toEqual(["2", "6", "10", "14", "18", "22", "26", "30", "34", "38"]);
});

test("a touch beyond the plot chooses the nearest point", () => {
  const plot = plotOf({ width: 294, count: 38, ticks: [0, 1] });

  expect([plot.indexAt(-20), plot.indexAt(400)]).toEqual([0, 37]);
});

test("a line breaks at an unknown value", () => {
  const plot = plotOf({ width: 294, count: 5, ticks: [5, 7] });

  expect(segmentsOf([null, 6, 7, null, 5], plot).map((run) => run.length)).toEqual([2, 1]);
});
