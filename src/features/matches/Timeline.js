import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { formatMinute } from "../../../functions/domain/match/clock.js";
import { isUpdate } from "../../../functions/domain/match/commentary.js";
import { isGoal } from "../../../functions/domain/match/events.js";
import { teamOn } from "../../../functions/domain/match/sides.js";
import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { EventIcon } from "../../football/matches/EventIcon.js";
import { colors, radius, sizes, space } from "../../theme/tokens.js";
import { useLockedMatchQuery } from "../billing/useLockedQuery.js";
import { timelineEntriesOf } from "./timelineEntries.js";
import { MissingUpdates, Update } from "./Updates.js";

function Whistle({ caption }) {
  return (
    <View style={[styles.marker, styles.whistle]}>
      <Text variant="meta">{caption}</Text>
    </View>
  );
}

function Description({ event, caption, align }) {
  return (
    <Stack grow gap={0}>
      <Text variant="strong" align={align}>
        {event.playerName ?? caption}
      </Text>
      {event.playerName ? (
        <Text variant="meta" align={align} color={isGoal(event) ? colors.cyan : undefined}>
          {caption}
        </Text>
      ) : null}
    </Stack>
  );
}

function Play({ match, event, side, caption }) {
  const navigation = useNavigation();
  const { playerId, playerName } = event;
  const minute = formatMinute(event);
  const label = [minute, caption, playerName, teamOn(match, side).name].filter(Boolean).join(", ");
  // Until the match is over, the player may have no figures in its season.
  const season = match.status === "finished" ? match.competition.season : null;
  const openPlayer = () => navigation.navigate("Player", { playerId, season });

  const line = (
    <Row style={[styles.play, side === "away" && styles.mirrored]}>
      <Description event={event} caption={caption} align={side === "home" ? "right" : "left"} />
      <View style={[styles.marker, styles.moment, isGoal(event) && styles.goal]}>
        <EventIcon event={event} />
        {minute ? <Text variant="pill">{minute}</Text> : null}
      </View>
      <Stack grow />
    </Row>
  );
  if (playerId === null) {
    return (
      <View accessible aria-label={label}>
        {line}
      </View>
    );
  }
  return (
    <Touchable role="link" label={label} onPress={openPlayer}>
      {line}
    </Touchable>
  );
}

function Entry({ match, entry }) {
  if (isUpdate(entry.event)) return <Update update={entry.event} />;
  return entry.side ? <Play match={match} {...entry} /> : <Whistle caption={entry.caption} />;
}

/** Goals, cards and whistles down the middle, home on the left, and for subscribers the updates. */
export function Timeline({ match, events }) {
  const updateCount = match.commentary?.count ?? 0;
  const query = useLockedMatchQuery("matches.getUpdates", match, { enabled: updateCount > 0 });
  const updates = updateCount > 0 ? query.data : [];

  return (
    <>
      <Card style={styles.card}>
        <Stack gap={space.small}>
          <View style={styles.spine} />
          {timelineEntriesOf(match, events, updates).map((entry) => (
            <Entry key={entry.event.id} match={match} entry={entry} />
          ))}
        </Stack>
      </Card>
      {!updates && <MissingUpdates count={updateCount} query={query} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.small },
  spine: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: "50%",
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.hairline,
  },
  marker: {
    alignItems: "center",
    paddingVertical: space.tiny,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  whistle: { alignSelf: "center", paddingHorizontal: space.medium, borderRadius: radius.pill },
  moment: { minWidth: sizes.target, paddingHorizontal: 2, borderRadius: radius.control },
  goal: { borderColor: colors.edge, backgroundColor: colors.pageGlow },
  play: { minHeight: sizes.target },
  mirrored: { flexDirection: "row-reverse" },
});
