import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { StyleSheet } from "react-native";
import { formatMinute } from "../../../functions/domain/match/clock.js";
import { isUpdate, withUpdatesAmong } from "../../../functions/domain/match/commentary.js";
import { isWhistle, scoreAfterPeriod, timelineOf } from "../../../functions/domain/match/events.js";
import { areEventsOpen } from "../../../functions/domain/match/status.js";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { Divider, Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { EventIcon } from "../../football/matches/EventIcon.js";
import { eventLabelOf, formatScore } from "../../football/matches/labels.js";
import { colors, sizes, space } from "../../theme/tokens.js";
import { UNKNOWN } from "../../utils/numbers.js";
import { describeEvent, shortNameOf } from "../coveredMatch/describe.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { useUpdates } from "./useUpdates.js";

function playersOf({ type, playerName, playerOutName }) {
  if (type === "substitution") return `${playerName} per ${playerOutName}`;
  return playerName ?? "Giocatore da indicare";
}

function EventRow({ event }) {
  const { match, entries } = useCoveredMatch();
  const navigation = useNavigation();
  const isOpen = areEventsOpen(match);
  const isWaiting = entries.some(
    ({ id, command }) => id === event.id || command?.eventId === event.id,
  );
  const teamName = shortNameOf(match, event.teamId);

  const row = (
    <Row style={styles.row}>
      <Text variant="smallFigure" color={colors.cyan} style={styles.minute}>
        {formatMinute(event) || UNKNOWN}
      </Text>
      <EventIcon event={event} />
      <Stack grow gap={0}>
        <Text variant="strong" color={event.playerName ? colors.text : colors.amber}>
          {playersOf(event)}
        </Text>
        <Text variant="meta">
          {eventLabelOf(event)} · {teamName}
        </Text>
      </Stack>
      {isWaiting && <Icon name="cloud-upload-outline" color={colors.amber} size={18} />}
      {isOpen && <Icon name="chevron-forward" color={colors.secondary} size={16} />}
    </Row>
  );
  if (!isOpen) return row;

  return (
    <Touchable
      label={[describeEvent(event), teamName, playersOf(event), isWaiting && "da inviare"]
        .filter(Boolean)
        .join(", ")}
      onPress={() => navigation.navigate("EventForm", { matchId: match.id, eventId: event.id })}
    >
      {row}
    </Touchable>
  );
}

function WhistleRow({ event }) {
  const { match, record } = useCoveredMatch();
  const score = event.type === "periodEnd" && scoreAfterPeriod(event.period, match, record.events);
  return (
    <Text variant="label" align="center" style={styles.whistle}>
      {score ? `${eventLabelOf(event)} · ${formatScore(score)}` : eventLabelOf(event)}
    </Text>
  );
}

function UpdateRow({ update }) {
  const { match, entries } = useCoveredMatch();
  const navigation = useNavigation();
  const isWaiting = entries.some(({ updateChange }) => updateChange?.updateId === update.id);
  const spoken = [`Aggiornamento ${formatMinute(update)}`, update.text, isWaiting && "da inviare"];

  return (
    <Touchable
      label={spoken.filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("UpdateForm", { matchId: match.id, updateId: update.id })}
    >
      <Row style={styles.row}>
        <Text variant="smallFigure" color={colors.secondary} style={styles.minute}>
          {formatMinute(update)}
        </Text>
        <Stack grow>
          <Text>{update.text}</Text>
        </Stack>
        {isWaiting && <Icon name="cloud-upload-outline" color={colors.amber} size={18} />}
        <Icon name="chevron-forward" color={colors.secondary} size={16} />
      </Row>
    </Touchable>
  );
}

function ItemRow({ item }) {
  if (isUpdate(item)) return <UpdateRow update={item} />;
  return isWhistle(item) ? <WhistleRow event={item} /> : <EventRow event={item} />;
}

/** The covered match's timeline. A tap corrects an update, or an event while those are open. */
export function EventList({ newestFirst }) {
  const { record } = useCoveredMatch();
  const items = withUpdatesAmong(timelineOf(record), useUpdates());
  if (items.length === 0) return null;
  return (
    <Card list>
      {(newestFirst ? items.reverse() : items).map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          <ItemRow item={item} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.small },
  minute: { minWidth: sizes.target },
  whistle: { paddingVertical: space.small },
});
