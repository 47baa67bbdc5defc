import { StyleSheet } from "react-native";
import { formatMinute } from "../../../functions/domain/match/clock.js";
import { sideOf, teamOn } from "../../../functions/domain/match/sides.js";
import { Divider, Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { colors, space } from "../../theme/tokens.js";
import { EventIcon } from "./EventIcon.js";
import { eventLabelOf } from "./labels.js";

const NOTES = { penaltyGoal: " (rig.)", ownGoal: " (aut.)", penaltyMiss: " (rig. sbagliato)" };

function summaryOf(event) {
  return event.playerName ? event.playerName + (NOTES[event.type] ?? "") : eventLabelOf(event);
}

/** The last goals and cards of a match, newest first. */
export function LatestEvents({ match }) {
  if (match.latestEvents.length === 0) return null;
  return (
    <>
      <Divider />
      <Stack gap={space.tiny}>
        {[...match.latestEvents].reverse().map((event) => (
          <Row key={event.id}>
            <Text variant="keyCell" color={colors.secondary} style={styles.minute}>
              {formatMinute(event)}
            </Text>
            <EventIcon event={event} />
            <Text variant="cell" numberOfLines={1} style={styles.summary}>
              {summaryOf(event)}
            </Text>
            <Text variant="meta" numberOfLines={1} style={styles.team}>
              {teamOn(match, sideOf(match, event.teamId)).shortName}
            </Text>
          </Row>
        ))}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  minute: { minWidth: 26 },
  summary: { flex: 1 },
  team: { maxWidth: "32%" },
});
