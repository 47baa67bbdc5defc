import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { formatMinute } from "../../../functions/domain/match/clock.js";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { Divider, Row, Stack } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { EventIcon } from "../../football/matches/EventIcon.js";
import { eventLabelOf } from "../../football/matches/labels.js";
import { Crest } from "../../football/teams/Crest.js";
import { colors, space } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";

const ARROW_ON = { name: "arrow-up", color: colors.green };
const ARROW_OFF = { name: "arrow-down", color: colors.red };

const isChange = (event) => event.type === "substitution";

function describe(event, playerId) {
  const minute = formatMinute(event);
  if (!isChange(event)) return `${minute} ${eventLabelOf(event)}`.trim();
  return event.playerId === playerId ? `${minute} per ${event.playerOutName}` : `${minute} esce`;
}

function spokenLineOf({ playerId, name, shirtNumber, minutes, events }) {
  const parts = [
    name,
    shirtNumber && `numero ${shirtNumber}`,
    ...events.map((event) => describe(event, playerId)),
    minutes !== null && countOf(minutes, "minuto", "minuti"),
  ];
  return parts.filter(Boolean).join(", ");
}

function BoxScoreRow({ line }) {
  const navigation = useNavigation();
  const { playerId, name, shirtNumber, starter, minutes, events } = line;
  const changes = events.filter(isChange);
  const deeds = events.filter((event) => !isChange(event));
  const tookThePitch = starter || changes.length > 0;

  return (
    <Touchable
      label={spokenLineOf(line)}
      onPress={() => navigation.navigate("Player", { playerId })}
      style={styles.row}
    >
      <Text variant="smallFigure" color={colors.secondary} align="center" style={styles.shirt}>
        {shirtNumber}
      </Text>
      <Stack grow gap={0}>
        <Row wrap gap={space.tiny}>
          <Text variant={tookThePitch ? "strong" : "body"} style={styles.text}>
            {name}
          </Text>
          {deeds.map((event) => (
            <EventIcon key={event.id} event={event} />
          ))}
        </Row>
        {changes.map((change) => (
          <Row key={change.id} gap={space.tiny}>
            <Icon {...(change.playerId === playerId ? ARROW_ON : ARROW_OFF)} size={12} />
            <Text variant="meta" style={styles.text}>
              {describe(change, playerId)}
            </Text>
          </Row>
        ))}
      </Stack>
      {minutes !== null && <Text variant="keyCell">{minutes}</Text>}
    </Touchable>
  );
}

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
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    paddingVertical: space.tiny,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  shirt: { minWidth: 28 },
  text: { flexShrink: 1 },
});
