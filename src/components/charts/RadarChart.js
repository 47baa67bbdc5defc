import { View } from "react-native";
import Svg, { Circle, Line, Polygon } from "react-native-svg";
import { colors, tint } from "../../theme/tokens.js";
import { ChartText } from "./Axes.js";
import { pointList } from "./geometry.js";
import { Legend, SERIES_COLORS } from "./Legend.js";
import { useChartWidth } from "./useChartWidth.js";

const RINGS = [0.25, 0.5, 0.75, 1];
const MAX_RADIUS = 120;
const LABEL_ROOM = { beside: 54, above: 32 };
const WEB_COLOR = tint(colors.text, 0.12);
const OUTLINES = [
  { fill: tint(SERIES_COLORS[0], 0.18) },
  { fill: tint(SERIES_COLORS[1], 0.08), strokeDasharray: "6 4" },
];

function AxisLabel({ centre, tip, children }) {
  const across = Math.sign(Math.round(tip.x - centre.x));
  const down = Math.sign(Math.round(tip.y - centre.y));
  const anchor = ["end", "middle", "start"][across + 1];
  const y = tip.y + 4 + down * (across === 0 ? 15 : 4);
  return (
    <ChartText x={tip.x + 8 * across} y={y} anchor={anchor} isStrong>
      {children}
    </ChartText>
  );
}

function Shape({ corners, seriesIndex }) {
  const stroke = { stroke: SERIES_COLORS[seriesIndex], strokeWidth: 2, strokeLinejoin: "round" };
  const dotFill = seriesIndex === 0 ? stroke.stroke : colors.card;
  if (corners.length === 0) return null;
  return (
    <>
      <Polygon points={pointList(corners)} {...stroke} {...OUTLINES[seriesIndex]} />
      {corners.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={3} fill={dotFill} {...stroke} />
      ))}
    </>
  );
}

/**
 * Up to two `series` of `{ name, shares }` over the axes that `labels` name. A share runs from 0 at
 * the centre to 1 at the rim; a null one is unknown, and the outline has no corner there.
 */
export function RadarChart({ labels, series, summary }) {
  const { width, onLayout } = useChartWidth();
  const radius = Math.min(width / 2 - LABEL_ROOM.beside, MAX_RADIUS);
  const centre = { x: width / 2, y: radius + LABEL_ROOM.above };

  function pointAt(share, axisIndex) {
    const angle = (2 * Math.PI * axisIndex) / labels.length;
    const distance = share * radius;
    return { x: centre.x + distance * Math.sin(angle), y: centre.y - distance * Math.cos(angle) };
  }

  const ringAt = (share) => labels.map((label, axisIndex) => pointAt(share, axisIndex));
  const cornersOf = (shares) =>
    shares.flatMap((share, axisIndex) => (share === null ? [] : pointAt(share, axisIndex)));

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout}>
      <Svg width={width} height={2 * centre.y}>
        {RINGS.map((ring) => (
          <Polygon key={ring} points={pointList(ringAt(ring))} fill="none" stroke={WEB_COLOR} />
        ))}
        {ringAt(1).map(({ x, y }, index) => (
          <Line key={index} x1={centre.x} y1={centre.y} x2={x} y2={y} stroke={WEB_COLOR} />
        ))}
        {ringAt(1).map((tip, index) => (
          <AxisLabel key={index} centre={centre} tip={tip}>
            {labels[index]}
          </AxisLabel>
        ))}
        {series.map(({ shares }, index) => (
          <Shape key={index} corners={cornersOf(shares)} seriesIndex={index} />
        ))}
      </Svg>
      <Legend names={series.map(({ name }) => name)} />
    </View>
  );
}
