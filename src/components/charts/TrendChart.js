import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { space } from "../../theme/tokens.js";
import { Row, Stack } from "../Layout.js";
import { Text } from "../Text.js";
import { Grid, SlotLabel } from "./Axes.js";
import { CHART_HEIGHT, labelledIndexes, plotOf } from "./geometry.js";
import { Bars, Cursor, TrendLine } from "./marks.js";
import { NoChart } from "./NoChart.js";
import { useChartWidth } from "./useChartWidth.js";

const MARKS = { line: TrendLine, bars: Bars };

/** What a screen reader says of a trend's points, of which at least one has a value. */
function spokenTrendOf(points, formatValue) {
  const known = points.filter(({ value }) => value !== null);
  const describe = ({ name, value }) => `${formatValue(value)} (${name})`;
  if (known.length === 1) return `Un solo dato: ${describe(known[0])}.`;

  const values = known.map(({ value }) => value);
  const lowest = formatValue(Math.min(...values));
  const highest = formatValue(Math.max(...values));
  if (lowest === highest) return `${known.length} dati, tutti uguali a ${lowest}.`;

  const ends = `Primo: ${describe(known[0])}. Ultimo: ${describe(known.at(-1))}.`;
  return `${known.length} dati, tra ${lowest} e ${highest}. ${ends}`;
}

/**
 * One series as a "line" or as "bars". Each of `points` is `{ label, name, detail, value }`: the
 * label goes on the axis, and the rest is read out above for the point last touched, at first the
 * latest. A null value is unknown, and leaves a gap. `ticks` run from the foot to the top.
 */
export function TrendChart({
  title,
  axisTitle,
  mark = "line",
  points,
  ticks,
  formatValue,
  emptySentence,
}) {
  const { width, onLayout } = useChartWidth();
  const [touchedIndex, setTouchedIndex] = useState(null);
  const values = points.map(({ value }) => value);
  const latestIndex = values.findLastIndex((value) => value !== null);
  if (latestIndex === -1) return <NoChart>{emptySentence}</NoChart>;

  const chosenIndex = points[touchedIndex] ? touchedIndex : latestIndex;
  const chosen = points[chosenIndex];
  const labels = points.map(({ label }) => label);
  const plot = plotOf({ width, count: points.length, ticks, formatTick: formatValue });
  const choose = ({ nativeEvent }) => setTouchedIndex(plot.indexAt(nativeEvent.locationX));
  const Marks = MARKS[mark];

  return (
    <View>
      <Row accessible gap={space.medium} style={styles.readout}>
        <Text variant="figure">{formatValue(chosen.value)}</Text>
        <Stack grow gap={0}>
          <Text variant="strong" numberOfLines={1}>
            {chosen.name}
          </Text>
          <Text variant="meta" numberOfLines={1}>
            {chosen.detail}
          </Text>
        </Stack>
      </Row>
      <View
        accessible
        role="img"
        aria-label={`${title}. ${spokenTrendOf(points, formatValue)}`}
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderMove={choose}
        onResponderRelease={choose}
        style={styles.canvas}
      >
        <Svg width={width} height={CHART_HEIGHT}>
          <Grid plot={plot} ticks={ticks} formatTick={formatValue} />
          <Cursor plot={plot} index={chosenIndex} />
          <Marks plot={plot} values={values} chosenIndex={chosenIndex} />
          {labelledIndexes(labels, plot.slotWidth).map((index) => (
            <SlotLabel key={index} plot={plot} index={index}>
              {labels[index]}
            </SlotLabel>
          ))}
        </Svg>
      </View>
      <Text aria-hidden variant="label" align="center">
        {axisTitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { paddingBottom: space.small },
  canvas: { pointerEvents: "box-only" },
});
