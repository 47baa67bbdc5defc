import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { GOAL_BANDS } from "../../../functions/domain/stats/goalBands.js";
import { Card } from "../../components/Card.js";
import { Meter } from "../../components/Meter.js";
import { Figure } from "../../components/Figure.js";
import { Row, Stack } from "../../components/Layout.js";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { Text } from "../../components/Text.js";
import { useTextScale } from "../../components/useTextScale.js";
import { GoalBandsChart } from "../../football/results/GoalBandsChart.js";
import { RecordsTable } from "../../football/results/RecordsTable.js";
import { space } from "../../theme/tokens.js";
import { countOf, formatDecimal } from "../../utils/numbers.js";

/** "Su 12 partite con…" */
function Basis({ figure, having, style }) {
  return (
    <Text variant="meta" style={style}>
      {`Su ${countOf(figure.matchCount, "partita", "partite")} ${having}.`}
    </Text>
  );
}

export function ScorersCard({ scorers }) {
  const navigation = useNavigation();
  const { players, penaltyTaker } = scorers;
  const open = ({ playerId }) => navigation.navigate("Player", { playerId });
  return (
    <ListCard title="Chi segna">
      {players.map((player) => (
        <ListRow
          key={player.playerId}
          label={`${player.name}: ${player.goals} gol`}
          title={player.name}
          subtitle={player.penalties > 0 && `${player.penalties} su rigore`}
          trailing={
            <Text aria-hidden variant="figure">
              {player.goals}
            </Text>
          }
          onPress={() => open(player)}
        />
      ))}
      {penaltyTaker && (
        <ListRow
          icon="locate-outline"
          title={`Rigorista: ${penaltyTaker.name}`}
          subtitle={`${countOf(penaltyTaker.penalties, "rigore segnato", "rigori segnati")} su ${penaltyTaker.penaltiesTaken}`}
          onPress={() => open(penaltyTaker)}
        />
      )}
      <Basis figure={scorers} having="con formazione o marcatori" style={styles.lastRow} />
    </ListCard>
  );
}

export function GoalBandsCard({ side: { team, figures } }) {
  const { goalBands } = figures;
  if (!goalBands) return null;

  return (
    <Card title={`${team.shortName}: quando arrivano i gol`}>
      <GoalBandsChart scored={goalBands.scored} conceded={goalBands.conceded} />
      <Basis figure={goalBands} having="con i minuti dei gol" />
    </Card>
  );
}

/** A table for each of the `sides` that has any of the records that `names` lists. */
export function RecordsCard({ title, names, sides }) {
  const recordsOf = ({ figures }) =>
    Object.entries(names).flatMap(([figure, name]) =>
      figures[figure] ? { ...figures[figure], name } : [],
    );
  const shown = sides.filter((side) => recordsOf(side).length > 0);
  if (shown.length === 0) return null;

  return (
    <Card title={title}>
      {shown.map((side) => (
        <RecordsTable key={side.team.id} heading={side.team.shortName} records={recordsOf(side)} />
      ))}
      <Text variant="meta">G sono le partite su cui si basa ogni riga.</Text>
    </Card>
  );
}

export function ChangesCard({ changes }) {
  const { usualFirstMinute, perMatch, counts } = changes;
  const textScale = useTextScale();
  return (
    <Card title="Quando cambia">
      <Row>
        <Figure value={`${usualFirstMinute}'`} label="Primo cambio, di solito" />
        <Figure value={formatDecimal(perMatch, 2)} label="Cambi a partita" />
      </Row>
      <Stack gap={space.small}>
        {GOAL_BANDS.map((band, index) => (
          <Row
            key={band}
            accessible
            aria-label={`${band}: ${countOf(counts[index], "cambio", "cambi")}`}
          >
            <Text variant="meta" style={{ width: 52 * textScale }}>
              {band}
            </Text>
            <Stack grow>
              <Meter share={counts[index] / Math.max(...counts)} />
            </Stack>
            <Text variant="keyCell" align="right" style={{ width: 28 * textScale }}>
              {counts[index]}
            </Text>
          </Row>
        ))}
      </Stack>
      <Basis figure={changes} having="con i cambi" />
    </Card>
  );
}

const styles = StyleSheet.create({
  lastRow: { paddingVertical: space.small },
});
