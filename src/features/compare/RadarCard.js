import { Card } from "../../components/Card.js";
import { NoChart } from "../../components/charts/NoChart.js";
import { RadarChart } from "../../components/charts/RadarChart.js";
import { DataTable } from "../../components/DataTable.js";
import { Text } from "../../components/Text.js";
import { METRICS } from "../players/metrics.js";
import { radarOf, spokenRadarOf } from "./radar.js";

const SCALE_COLUMNS = [
  { heading: "Centro", width: 56 },
  { heading: "Bordo", width: 56, isKey: true },
];

export function RadarCard({ contenders }) {
  const { axes, series } = radarOf(contenders);
  const hasShape = contenders.some(({ figures }) => figures.appearances > 0);
  return (
    <Card title="Il radar">
      {hasShape ? (
        <RadarChart
          labels={axes.map(({ label }) => label)}
          series={series}
          summary={spokenRadarOf(contenders, axes)}
        />
      ) : (
        <NoChart>Serve almeno una partita con la formazione.</NoChart>
      )}
    </Card>
  );
}

export function RadarScaleCard({ contenders }) {
  const rows = radarOf(contenders).axes.map(({ metric, from, to }) => {
    const { label, format } = METRICS[metric];
    return { title: label, cells: [format(from), format(to)] };
  });
  return (
    <Card title="Come si legge il radar">
      <Text variant="meta">
        Più un vertice è vicino al bordo, meglio è. Gli assi sono elencati dall’alto, in senso
        orario. Dove un dato manca, il vertice non c’è.
      </Text>
      <DataTable heading="Asse" columns={SCALE_COLUMNS} rows={rows} />
    </Card>
  );
}
