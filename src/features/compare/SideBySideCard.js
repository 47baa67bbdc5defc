import { StyleSheet } from "react-native";
import { Card } from "../../components/Card.js";
import { SERIES_COLORS } from "../../components/charts/Legend.js";
import { Meter } from "../../components/Meter.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { basisOf, METRICS } from "../../football/players/metrics.js";
import { colors, space, tint } from "../../theme/tokens.js";
import { areGoalkeepers } from "./contenders.js";

const COMPARED = ["appearances", "starts", "minutes", "averageRating"];
const ATTACK = ["goals", "penalties", "goalsPerMatch", "goalsPer90"];
const CONDUCT = ["winShare", "yellows", "reds"];

function isBetter(value, other, { isLowerBetter }) {
  if (value === null || other === null) return false;
  return isLowerBetter ? value < other : value > other;
}

function MetricRow({ metric, contenders }) {
  const { label, format } = METRICS[metric];
  const values = contenders.map(({ figures }) => figures[metric]);
  const [left, right] = values.map((value, index) => {
    const leads = isBetter(value, values[1 - index], METRICS[metric]);
    return {
      text: format(value),
      textColor: leads ? SERIES_COLORS[index] : colors.text,
      share: value ? value / Math.max(...values) : 0,
      barColor: leads ? SERIES_COLORS[index] : tint(colors.text, 0.3),
    };
  });

  return (
    <Stack accessible aria-label={`${label}: ${left.text} contro ${right.text}`} gap={space.tiny}>
      <Row>
        <Text variant="smallFigure" color={left.textColor} style={styles.value}>
          {left.text}
        </Text>
        <Text variant="cell" color={colors.secondary} align="center" style={styles.label}>
          {label}
        </Text>
        <Text variant="smallFigure" color={right.textColor} align="right" style={styles.value}>
          {right.text}
        </Text>
      </Row>
      <Row gap={space.tiny}>
        <Stack grow>
          <Meter fromRight share={left.share} color={left.barColor} />
        </Stack>
        <Stack grow>
          <Meter share={right.share} color={right.barColor} />
        </Stack>
      </Row>
    </Stack>
  );
}

export function SideBySideCard({ contenders }) {
  const ofRole = areGoalkeepers(contenders) ? ["cleanSheets", "cleanSheetShare"] : ATTACK;
  return (
    <Card title="Fianco a fianco">
      {[...COMPARED, ...ofRole, ...CONDUCT].map((metric) => (
        <MetricRow key={metric} metric={metric} contenders={contenders} />
      ))}
      {contenders
        .filter(({ hasPlayed }) => hasPlayed)
        .map(({ player, figures }) => (
          <Text key={player.id} variant="meta">{`${player.name} – ${basisOf(figures)}`}</Text>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 56 },
  label: { flex: 1 },
});
