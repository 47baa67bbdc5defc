import { Card } from "../../components/Card.js";
import { rankTicksFor } from "../../components/charts/geometry.js";
import { TrendChart } from "../../components/charts/TrendChart.js";
import { formatMatchday } from "../../football/matches/labels.js";
import { formatPosition } from "../../football/results/labels.js";
import { countOf } from "../../utils/numbers.js";

const TITLE = "Posizione in classifica";

export function PositionCard({ positions, teamCount }) {
  const chartPoints = positions.map(({ matchday, position, points }) => ({
    label: String(matchday),
    name: formatMatchday(matchday),
    detail: countOf(points, "punto", "punti"),
    value: position,
  }));
  return (
    <Card title={TITLE}>
      <TrendChart
        title={TITLE}
        axisTitle="Giornata"
        points={chartPoints}
        ticks={rankTicksFor(teamCount)}
        formatValue={formatPosition}
        emptySentence="Il grafico parte con il primo risultato del girone."
      />
    </Card>
  );
}
