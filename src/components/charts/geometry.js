export const CHART_HEIGHT = 192;

const MARGIN = { top: 20, right: 8, bottom: 28 };
const MAX_STEPS = 4;
const LABEL_CHARACTER_WIDTH = 7;
const LABEL_GAP = 10;
const TICK_GAP = 6;

function roundStep(roughStep) {
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  return [1, 2, 3, 5, 10].map((factor) => factor * magnitude).find((step) => step >= roughStep);
}

/**
 * Round values for an axis, lowest first, that enclose the known `values` and the range `atLeast`.
 * They are never closer than `smallestStep`, so a count of goals has no tick at a half.
 */
export function ticksFor(values, { atLeast, smallestStep }) {
  const enclosed = [...values.filter((value) => value !== null), ...atLeast];
  const lowest = Math.min(...enclosed);
  const highest = Math.max(...enclosed);
  const step = roundStep(Math.max((highest - lowest) / MAX_STEPS, smallestStep));
  const first = Math.floor(lowest / step);
  const length = Math.ceil(highest / step) - first + 1;
  return Array.from({ length }, (_, index) => Number(((first + index) * step).toFixed(2)));
}

/** The ticks of a ranking: the last place at the foot, the first at the top. */
export function rankTicksFor(lastPlace) {
  const foot = Math.max(lastPlace, 2);
  const step = Math.ceil(foot / MAX_STEPS);
  const between = Array.from({ length: MAX_STEPS }, (_, index) => (MAX_STEPS - index) * step);
  return [foot, ...between.filter((place) => place > 1 && foot - place > step / 2), 1];
}

function roomFor(labels) {
  return Math.max(...labels.map((label) => label.length)) * LABEL_CHARACTER_WIDTH;
}

/** Where things go in a chart of `count` equal slots, with `ticks` from the foot to the top. */
export function plotOf({ width, count, ticks, formatTick = String }) {
  const { top } = MARGIN;
  const left = roomFor(ticks.map((tick) => formatTick(tick))) + TICK_GAP;
  const right = width - MARGIN.right;
  const bottom = CHART_HEIGHT - MARGIN.bottom;
  const slotWidth = (right - left) / count;
  const xOf = (index) => left + (index + 0.5) * slotWidth;
  return {
    top,
    right,
    bottom,
    left,
    slotWidth,
    xOf,
    yOf: (value) => bottom - ((value - ticks[0]) / (ticks.at(-1) - ticks[0])) * (bottom - top),
    labelXOf: (index, label) => Math.min(xOf(index), width - roomFor([label]) / 2),
    indexAt: (x) => Math.min(Math.max(Math.floor((x - left) / slotWidth), 0), count - 1),
  };
}

/** The indexes of the labels that have room, evenly spaced and ending with the last. */
export function labelledIndexes(labels, slotWidth) {
  const stride = Math.ceil((roomFor(labels) + LABEL_GAP) / slotWidth);
  return [...labels.keys()].filter((index) => (labels.length - 1 - index) % stride === 0);
}

/** The unbroken runs of known values, as `{ x, y }`. A line never crosses an unknown value. */
export function segmentsOf(values, plot) {
  const runs = [[]];
  for (const [index, value] of values.entries()) {
    if (value === null) runs.push([]);
    else runs.at(-1).push({ x: plot.xOf(index), y: plot.yOf(value) });
  }
  return runs.filter((run) => run.length > 0);
}

/** The `points` attribute of an SVG polyline or polygon. */
export function pointList(points) {
  return points.map(({ x, y }) => `${x},${y}`).join(" ");
}

/** The SVG path of a bar with a rounded top. */
export function barPath({ x, y, width, bottom }) {
  const corner = Math.min(4, width / 2, bottom - y);
  const top = `q0,${-corner} ${corner},${-corner} h${width - 2 * corner} q${corner},0 ${corner},${corner}`;
  return `M${x},${bottom} V${y + corner} ${top} V${bottom} Z`;
}
