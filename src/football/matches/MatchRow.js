import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { formatMinute } from "../../../functions/domain/match/clock.js";
import { isToBePlayed } from "../../../functions/domain/match/resultEntry.js";
import { aggregateNoteOf, verdictNoteOf } from "../../../functions/domain/match/resultLabels.js";
import { sideOf, SIDES, teamOn } from "../../../functions/domain/match/sides.js";
import { placeOf } from "../../../functions/domain/teams/ground.js";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { Divider, Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { useTextScale } from "../../components/useTextScale.js";
import { useToday } from "../../hooks/useNow.js";
import { colors, sizes, space } from "../../theme/tokens.js";
import { capitalize, formatShortDay } from "../../utils/dates.js";
import { Crest } from "../teams/Crest.js";
import { EventIcon } from "./EventIcon.js";
import { isLoser } from "./isLoser.js";
import { eventLabelOf, formatScore, moveNoteOf, resumptionNoteOf, scorelineOf } from "./labels.js";
import { ScoreOrTime } from "./ScoreOrTime.js";
import { ShootOutKicks } from "./ShootOutKicks.js";
import { TieNotes } from "./TieNotes.js";
import { useStatusLabel } from "./useStatusLabel.js";

const SCORE_WIDTH = 96;
const COMPACT_SCORE_WIDTH = 76;
const MINUTE_WIDTH = 26;
const VOID_CAPTIONS = { withdrawn: "Squadra ritirata", outOfRanking: "Fuori classifica" };
const EVENT_NOTES = {
  penaltyGoal: " (rig.)",
  ownGoal: " (aut.)",
  penaltyMiss: " (rig. sbagliato)",
};

function Side({ match, side, compact }) {
  const team = teamOn(match, side);
  const hasLost = isLoser(side, match);
  return (
    <Row>
      <Crest team={team} size={compact ? 20 : 26} />
      <Text variant="strong" color={hasLost ? colors.secondary : colors.text} style={styles.grow}>
        {team.name}
      </Text>
    </Row>
  );
}

function marksOf(match, isMoved) {
  const marks = [
    isMoved && { icon: "swap-horizontal", label: "Cambiata", color: colors.amber },
    match.photosPublishedAt && { icon: "camera-outline", label: "Foto" },
    match.reportPublishedAt && { icon: "newspaper-outline", label: "Cronaca" },
  ];
  return marks.filter(Boolean);
}

function Caption({ text, marks }) {
  if (!text && marks.length === 0) return null;
  return (
    <Row>
      {text ? (
        <Text variant="meta" numberOfLines={1} style={styles.grow}>
          {text}
        </Text>
      ) : null}
      {marks.map(({ icon, label, color = colors.cyan }) => (
        <Row key={label} gap={space.tiny}>
          <Icon name={icon} color={color} size={13} />
          <Text variant="pill" color={color}>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

function Footnote({ icon, color = colors.secondary, text }) {
  if (!text) return null;
  return (
    <Row gap={6}>
      <Icon name={icon} color={color} size={14} />
      <Text variant="meta" color={color} style={styles.grow}>
        {text}
      </Text>
    </Row>
  );
}

function captionOf(match, today, { showCompetition, showDay }) {
  const parts = [
    showDay && capitalize(formatShortDay(match.day, today)),
    match.stage?.group?.name,
    match.isRecovery && (resumptionNoteOf(match) ?? "Recupero"),
    VOID_CAPTIONS[match.voidReason],
    showCompetition && match.competition.name,
  ];
  return parts.filter(Boolean).join(" · ");
}

function spokenLabelOf(match, statusLabel, notes) {
  const parts = [
    scorelineOf(match),
    isToBePlayed(match) && match.time,
    statusLabel,
    match.status === "live" && match.shootOut && formatScore(match.shootOut),
    aggregateNoteOf(match),
    verdictNoteOf(match),
    ...notes,
    match.photosPublishedAt && "con foto",
    match.reportPublishedAt && "con cronaca",
  ];
  return parts.filter(Boolean).join(", ");
}

function eventSummaryOf(event) {
  return event.playerName
    ? event.playerName + (EVENT_NOTES[event.type] ?? "")
    : eventLabelOf(event);
}

/** The last goals and cards of a match, newest first. */
function LatestEvents({ match }) {
  const minWidth = MINUTE_WIDTH * useTextScale();
  if (match.latestEvents.length === 0) return null;
  return (
    <>
      <Divider />
      <Stack gap={space.tiny}>
        {[...match.latestEvents].reverse().map((event) => (
          <Row key={event.id}>
            <Text variant="keyCell" color={colors.secondary} style={{ minWidth }}>
              {formatMinute(event)}
            </Text>
            <EventIcon event={event} />
            <Crest team={teamOn(match, sideOf(match, event.teamId))} size={sizes.icon} />
            <Text variant="cell" numberOfLines={1} style={styles.grow}>
              {eventSummaryOf(event)}
            </Text>
          </Row>
        ))}
      </Stack>
    </>
  );
}

/** The last goal, missed penalty or sending-off, on one line. */
function KeyEvent({ match }) {
  const event = match.latestEvents
    .filter(({ type, secondYellow }) => type !== "yellow" || secondYellow)
    .at(-1);
  if (!event) return null;
  const team = teamOn(match, sideOf(match, event.teamId));
  return (
    <Row>
      <EventIcon event={event} />
      <Text variant="meta" numberOfLines={1} style={styles.grow}>
        {formatMinute(event)} {eventSummaryOf(event)} · {team.shortName}
      </Text>
    </Row>
  );
}

/**
 * A match in a list: a card, or a `compact` row for a card that holds many. `onPress(match)`
 * replaces opening it.
 */
export const MatchRow = memo(function MatchRow({ match, compact, showEvents, onPress, ...shown }) {
  const navigation = useNavigation();
  const minWidth = compact ? COMPACT_SCORE_WIDTH : SCORE_WIDTH;
  const scoreWidth = { minWidth, maxWidth: minWidth * useTextScale() };
  const statusLabel = useStatusLabel(match);
  const today = useToday();
  const caption = captionOf(match, today, shown);
  const moveNote = moveNoteOf(match, today);
  const placeName = shown.showPlace && match.status === "scheduled" && placeOf(match)?.name;
  const press = onPress ?? (() => navigation.navigate("Match", { matchId: match.id }));
  const Frame = compact ? Touchable : Card;
  const Events = compact ? KeyEvent : LatestEvents;

  return (
    <Frame
      label={spokenLabelOf(match, statusLabel, [caption, placeName, moveNote])}
      onPress={() => press(match)}
      style={compact ? styles.row : styles.card}
    >
      <Caption text={caption} marks={marksOf(match, compact && moveNote)} />
      <Row>
        <Stack grow gap={compact ? 2 : 6}>
          {SIDES.map((side) => (
            <Side key={side} match={match} side={side} compact={compact} />
          ))}
        </Stack>
        <ScoreOrTime
          match={match}
          statusLabel={statusLabel}
          compact={compact}
          variant={compact || match.status === "scheduled" ? "smallFigure" : "figure"}
          style={[!compact && styles.score, scoreWidth]}
        />
      </Row>
      <TieNotes match={match} />
      <Footnote icon="location-outline" text={placeName} />
      {!compact && <Footnote icon="swap-horizontal" color={colors.amber} text={moveNote} />}
      {showEvents && <ShootOutKicks match={match} />}
      {showEvents && <Events match={match} />}
    </Frame>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.medium, gap: space.small },
  row: { minHeight: sizes.row - 1, paddingHorizontal: space.medium, paddingVertical: 5, gap: 2 },
  grow: { flex: 1 },
  score: {
    alignSelf: "stretch",
    paddingLeft: space.medium,
    borderLeftWidth: 1,
    borderLeftColor: colors.hairline,
  },
});
