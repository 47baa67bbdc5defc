import { StyleSheet } from "react-native";
import { formatMinute } from "../../../functions/domain/match/clock.js";
import { sideOf, teamOn } from "../../../functions/domain/match/sides.js";
import { Divider, Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { useTextScale } from "../../components/useTextScale.js";
import { colors, sizes, space } from "../../theme/tokens.js";
import { Crest } from "../teams/Crest.js";
import { EventIcon } from "./EventIcon.js";
import { eventLabelOf } from "./labels.js";

const MINUTE_WIDTH = 26;
const NOTES = { penaltyGoal: " (rig.)", ownGoal: " (aut.)", penaltyMiss: " (rig. sbagliato)" };

function summaryOf(event) {
  return event.playerName ? event.playerName + (NOTES[event.type] ?? "") : eventLabelOf(event);
}

/** The last goals and cards of a match, newest first. */
export function LatestEvents({ match }) {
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
            <Text variant="cell" numberOfLines={1} style={styles.summary}>
              {summaryOf(event)}
            </Text>
          </Row>
        ))}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
