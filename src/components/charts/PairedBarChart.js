import { Fragment } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { colors, tint } from "../../theme/tokens.js";
import { Text } from "../Text.js";
import { ChartText, Grid, SlotLabel } from "./Axes.js";
import { CHART_HEIGHT, plotOf, ticksFor } from "./geometry.js";
import { Legend, SERIES_COLORS } from "./Legend.js";
import { Bar } from "./marks.js";
import { useChartWidth } from "./useChartWidth.js";

const PAINTS = [
  { fill: SERIES_COLORS[0] },
  { fill: tint(SERIES_COLORS[1], 0.1), stroke: SERIES_COLORS[1], strokeWidth: 1.5 },
];

function spokenSeriesOf({ name, counts }, labels) {
  return `${name}: ${counts.map((count, index) => `${count} (${labels[index]})`).join(", ")}.`;
}

function SeriesBars({ plot, counts, seriesIndex }) {
  const width = Math.min(plot.slotWidth * 0.32, 20);
  const offset = (seriesIndex - 0.5) * (width + 3);
  return counts.map((count, index) => {
    const centre = plot.xOf(index) + offset;
    return (
      <Fragment key={index}>
        <Bar plot={plot} centre={centre} width={width} value={count} {...PAINTS[seriesIndex]} />
        <ChartText x={centre} y={plot.yOf(count) - 6} color={colors.text} isStrong>
          {String(count)}
        </ChartText>
      </Fragment>
    );
  });
}

/** Two `series` of `{ name, counts }`, side by side over each of `labels`. */
export function PairedBarChart({ labels, axisTitle, series }) {
  const { width, onLayout } = useChartWidth();
  const allCounts = series.flatMap(({ counts }) => counts);
  const ticks = ticksFor(allCounts, { atLeast: [0, 2], smallestStep: 1 });
  const plot = plotOf({ width, count: labels.length, ticks });
  const summary = series.map((one) => spokenSeriesOf(one, labels)).join(" ");

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout}>
      <Legend names={series.map(({ name }) => name)} />
      <Svg width={width} height={CHART_HEIGHT}>
        <Grid plot={plot} ticks={ticks} />
        {series.map(({ name, counts }, index) => (
          <SeriesBars key={name} plot={plot} counts={counts} seriesIndex={index} />
        ))}
        {labels.map((label, index) => (
          <SlotLabel key={label} plot={plot} index={index}>
            {label}
          </SlotLabel>
        ))}
      </Svg>
      <Text variant="label" align="center">
        {axisTitle}
      </Text>
    </View>
  );
}
