import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { formatMinute } from "../../../functions/domain/match/clock.js";
import { Card } from "../../components/Card.js";
import { Divider, Row } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { Text } from "../../components/Text.js";
import { Crest } from "../../football/teams/Crest.js";
import { colors, space } from "../../theme/tokens.js";
import { BoxScoreRow } from "./BoxScoreRow.js";

function Group({ title, lines }) {
  if (lines.length === 0) return null;
  return (
    <>
      <Row style={styles.heading}>
        <Text variant="label" role="heading">
          {title}
        </Text>
        {lines.some(({ minutes }) => minutes !== null) && <Text variant="label">Minuti</Text>}
      </Row>
      {lines.map((line) => (
        <BoxScoreRow key={line.playerId} line={line} />
      ))}
    </>
  );
}

export function LineupCard({ team, competitionId, lineup }) {
  const navigation = useNavigation();
  const { starters, bench, coach, substitutions } = lineup;
  const hasPlayers = starters.length + bench.length > 0;

  return (
    <Card list>
      <ListRow
        leading={<Crest team={team} />}
        title={team.name}
        subtitle={!hasPlayers && "Formazione non comunicata"}
        onPress={() => navigation.navigate("Team", { teamId: team.id, competitionId })}
      />
      <Group title="Titolari" lines={starters} />
      <Group title="Panchina" lines={bench} />
      {!hasPlayers &&
        substitutions.map((change) => (
          <ListRow
            key={change.id}
            icon="swap-vertical"
            title={change.playerName}
            subtitle={`${formatMinute(change)} per ${change.playerOutName}`}
            onPress={() => navigation.navigate("Player", { playerId: change.playerId })}
          />
        ))}
      {coach && (
        <>
          <Divider />
          <Text color={colors.secondary} style={styles.coach}>
            Allenatore: <Text variant="strong">{coach}</Text>
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: "space-between", paddingVertical: space.small },
  coach: { paddingVertical: space.medium },
});
