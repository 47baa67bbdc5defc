import { Fragment } from "react";
import { Line, Text } from "react-native-svg";
import { colors, fonts, typography } from "../../theme/tokens.js";

export function ChartText({ color = colors.secondary, anchor = "middle", isStrong, ...props }) {
  return (
    <Text
      fill={color}
      fontFamily={isStrong ? fonts.semibold : fonts.regular}
      fontSize={typography.label.fontSize}
      textAnchor={anchor}
      {...props}
    />
  );
}

export function Grid({ plot, ticks, formatTick = String }) {
  return ticks.map((tick) => {
    const y = plot.yOf(tick);
    return (
      <Fragment key={tick}>
        <Line
          x1={plot.left}
          x2={plot.right}
          y1={y}
          y2={y}
          stroke={colors.hairline}
          strokeDasharray="3 4"
        />
        <ChartText x={plot.left - 5} y={y + 4} anchor="end">
          {formatTick(tick)}
        </ChartText>
      </Fragment>
    );
  });
}

export function SlotLabel({ plot, index, children }) {
  return (
    <ChartText x={plot.labelXOf(index, children)} y={plot.bottom + 20}>
      {children}
    </ChartText>
  );
}
