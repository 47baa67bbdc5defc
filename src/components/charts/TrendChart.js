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
import { spokenTrendOf } from "./spokenTrend.js";
import { useChartWidth } from "./useChartWidth.js";

const MARKS = { line: TrendLine, bars: Bars };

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
