import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { PEER_MINUTES } from "../../../functions/domain/stats/percentiles.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Meter } from "../../components/Meter.js";
import { NoChart } from "../../components/charts/NoChart.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { formatCount, METRICS } from "../../football/players/metrics.js";
import { colors, space } from "../../theme/tokens.js";

const PEERS = { GK: "portieri", DF: "difensori", MF: "centrocampisti", FW: "attaccanti" };

const OBSTACLES = {
  unknownPosition: "Il suo ruolo non è noto, quindi non ha un gruppo di confronto.",
  fewMinutes: `Il confronto parte da ${PEER_MINUTES} minuti giocati nella stessa competizione.`,
  fewPeers: `Sono ancora pochi i pari ruolo con almeno ${PEER_MINUTES} minuti.`,
};

function colorOfPercentile(percentile) {
  if (percentile === null) return colors.secondary;
  if (percentile >= 75) return colors.green;
  return percentile > 25 ? colors.cyan : colors.amber;
}

function PercentileRow({ metric, value, percentile }) {
  const { label, format } = METRICS[metric];
  const color = colorOfPercentile(percentile);
  const spoken = `${label}: ${format(value)}, percentile ${formatCount(percentile)}`;
  return (
    <Row accessible aria-label={spoken} gap={space.medium}>
      <Stack grow gap={6}>
        <Row>
          <Text variant="cell" style={styles.label}>
            {label}
          </Text>
          <Text variant="keyCell">{format(value)}</Text>
        </Row>
        <Meter share={(percentile ?? 0) / 100} color={color} />
      </Stack>
      <Text variant="figure" color={color} align="right" style={styles.percentile}>
        {formatCount(percentile)}
      </Text>
    </Row>
  );
}

function Percentiles({ position, ranking: { competition, peerCount, metrics } }) {
  const peers = `${peerCount} ${PEERS[position]} di ${competition.name}`;
  return (
    <>
      <Text variant="meta">
        {`Percentile rispetto agli altri ${peers} con almeno ${PEER_MINUTES} minuti: 50 è a metà del gruppo, 100 è davanti a tutti.`}
      </Text>
      {metrics.map((row) => (
        <PercentileRow key={row.metric} {...row} />
      ))}
    </>
  );
}

export function PercentilesCard({ position, ranking }) {
  const navigation = useNavigation();
  const { id: competitionId, season } = ranking.competition;
  return (
    <Card title="Tra i pari ruolo">
      {ranking.obstacle ? (
        <NoChart>{OBSTACLES[ranking.obstacle]}</NoChart>
      ) : (
        <Percentiles position={position} ranking={ranking} />
      )}
      <Button
        compact
        variant="secondary"
        label="I migliori del girone"
        onPress={() => navigation.navigate("Leaderboard", { season, competitionId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  percentile: { minWidth: 40 },
});
