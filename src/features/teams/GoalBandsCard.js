import { GOAL_BANDS } from "../../../functions/domain/stats/goalBands.js";
import { Card } from "../../components/Card.js";
import { NoChart } from "../../components/charts/NoChart.js";
import { PairedBarChart } from "../../components/charts/PairedBarChart.js";
import { Text } from "../../components/Text.js";
import { countOf } from "../../utils/numbers.js";

function leftOutOf({ scored, conceded, awardedMatches }) {
  const kinds = [
    [scored.untimed, "gol fatto senza minuto", "gol fatti senza minuto"],
    [conceded.untimed, "gol subito senza minuto", "gol subiti senza minuto"],
    [awardedMatches, "partita decisa a tavolino", "partite decise a tavolino"],
  ];
  return kinds.filter(([count]) => count > 0).map((kind) => countOf(...kind));
}

export function GoalBandsCard({ timing }) {
  const series = [
    { name: "Fatti", counts: timing.scored.counts },
    { name: "Subiti", counts: timing.conceded.counts },
  ];
  const hasTimedGoals = series.some(({ counts }) => counts.some((count) => count > 0));
  const leftOut = leftOutOf(timing);
  return (
    <Card title="Quando arrivano i gol">
      {hasTimedGoals ? (
        <PairedBarChart labels={GOAL_BANDS} axisTitle="Minuto" series={series} />
      ) : (
        <NoChart>Nessun gol ha ancora il minuto.</NoChart>
      )}
      {leftOut.length > 0 && (
        <Text variant="meta">{`Fuori dal grafico: ${leftOut.join(", ")}.`}</Text>
      )}
    </Card>
  );
}
