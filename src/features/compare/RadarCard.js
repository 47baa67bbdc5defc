import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card.js";
import { NoChart } from "../../components/charts/NoChart.js";
import { RadarChart } from "../../components/charts/RadarChart.js";
import { DataTable } from "../../components/DataTable.js";
import { Text } from "../../components/Text.js";
import { METRICS } from "../../football/players/metrics.js";
import { space } from "../../theme/tokens.js";
import { radarOf, spokenRadarOf } from "./radar.js";

const SCALE_SENTENCE =
  "Più un vertice è vicino al bordo, meglio è. Per i minuti il bordo è chi dei due ha giocato di più. Dove un dato manca, il vertice non c'è.";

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
  const rows = radarOf(contenders).axes.map(({ metric, label: axisLabel, from, to }) => {
    const { label, format } = METRICS[metric];
    const leading = (
      <View style={styles.axis}>
        <Text variant="keyCell">{axisLabel}</Text>
        {label !== axisLabel && <Text variant="meta">{label}</Text>}
      </View>
    );
    return { title: axisLabel, leading, cells: [format(from), format(to)] };
  });
  return (
    <Card title="Come si legge il radar">
      <Text variant="meta">{SCALE_SENTENCE}</Text>
      <DataTable heading="Asse" columns={SCALE_COLUMNS} rows={rows} />
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: { paddingVertical: space.tiny },
});
