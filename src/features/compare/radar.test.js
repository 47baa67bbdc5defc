import { contenderOf, defaultSeasonOf } from "./contenders.js";
import { radarOf } from "./radar.js";

function aContender(figures, position = "FW") {
  const absent = contenderOf({ player: { position }, seasons: [] }, "2026/27");
  return { ...absent, figures: { ...absent.figures, ...figures } };
}

function sharesOn(metric, ...values) {
  const { axes, series } = radarOf(values.map((value) => aContender({ [metric]: value })));
  const axisIndex = axes.findIndex((axis) => axis.metric === metric);
  return series.map(({ shares }) => shares[axisIndex]);
}

const aCareer = (...seasons) => ({ seasons: seasons.map((season) => ({ season })) });

test("a goal every 90 minutes reaches the rim", () => {
  expect(sharesOn("goalsPer90", 1, 0.25)).toEqual([1, 0.25]);
});

test("a scale stretches to take a value beyond it", () => {
  expect(sharesOn("goalsPer90", 2, 1)).toEqual([1, 0.5]);
});

test("two zeros both stay at the centre", () => {
  expect(sharesOn("minutes", 0, 0)).toEqual([0, 0]);
});

test("an unknown rating has no corner, rather than one at the centre", () => {
  expect(sharesOn("averageRating", null, 6.25)).toEqual([null, 0.5]);
});

test("two goalkeepers are compared on clean sheets instead of goals", () => {
  expect(radarOf([aContender({}, "GK"), aContender({}, "GK")]).axes[0].metric).toBe(
    "cleanSheetShare",
  );
});

test("a comparison opens on the latest season that both played", () => {
  expect(defaultSeasonOf([aCareer("2025/26", "2026/27"), aCareer("2024/25", "2025/26")])).toBe(
    "2025/26",
  );
});

test("with no season in common, it opens on the latest of either", () => {
  expect(defaultSeasonOf([aCareer("2026/27"), aCareer("2024/25")])).toBe("2026/27");
});
