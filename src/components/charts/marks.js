import { Circle, Line, Path, Polygon, Polyline } from "react-native-svg";
import { colors, tint } from "../../theme/tokens.js";
import { barPath, pointList, segmentsOf } from "./geometry.js";

const MAX_BAR_WIDTH = 28;
const ROOM_FOR_LARGE_DOTS = 12;
// A zero gets a sliver, which tells it from an unknown value.
const MIN_BAR_HEIGHT = 2;

export function Bar({ plot, centre, width, value, ...paint }) {
  const y = Math.min(plot.yOf(value), plot.bottom - MIN_BAR_HEIGHT);
  return <Path d={barPath({ x: centre - width / 2, y, width, bottom: plot.bottom })} {...paint} />;
}

export function Bars({ plot, values, chosenIndex }) {
  return values.map(
    (value, index) =>
      value !== null && (
        <Bar
          key={index}
          plot={plot}
          centre={plot.xOf(index)}
          width={Math.min(plot.slotWidth * 0.64, MAX_BAR_WIDTH)}
          value={value}
          fill={tint(colors.cyan, index === chosenIndex ? 1 : 0.5)}
        />
      ),
  );
}

function Run({ plot, run }) {
  const floor = [run.at(-1), run[0]].map(({ x }) => ({ x, y: plot.bottom }));
  const dotRadius = plot.slotWidth < ROOM_FOR_LARGE_DOTS ? 2 : 3;
  return (
    <>
      <Polygon points={pointList([...run, ...floor])} fill={tint(colors.cyan, 0.08)} />
      <Polyline
        points={pointList(run)}
        fill="none"
        stroke={colors.cyan}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {run.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={dotRadius} fill={colors.cyan} />
      ))}
    </>
  );
}

export function TrendLine({ plot, values, chosenIndex }) {
  const chosenValue = values[chosenIndex];
  const chosen = { cx: plot.xOf(chosenIndex), cy: plot.yOf(chosenValue) };
  return (
    <>
      {segmentsOf(values, plot).map((run) => (
        <Run key={run[0].x} plot={plot} run={run} />
      ))}
      {chosenValue !== null && (
        <>
          <Circle {...chosen} r={9} fill={tint(colors.cyan, 0.25)} />
          <Circle {...chosen} r={4.5} fill={colors.text} />
        </>
      )}
    </>
  );
}

export function Cursor({ plot, index }) {
  const x = plot.xOf(index);
  return <Line x1={x} x2={x} y1={plot.top} y2={plot.bottom} stroke={colors.edge} />;
}
