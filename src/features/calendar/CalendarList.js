import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Row } from "../../components/Layout.js";
import { QueryState } from "../../components/QueryState.js";
import { Text } from "../../components/Text.js";
import { RestingTeam } from "../../football/competitions/RestingTeam.js";
import { inListOrder } from "../../football/matches/inListOrder.js";
import { useToday } from "../../hooks/useNow.js";
import { colors, space } from "../../theme/tokens.js";
import { capitalize, formatLongDay, formatShortDay } from "../../utils/dates.js";
import { MatchList } from "../matchList/MatchList.js";

function DayOffer({ title, day, onChoose }) {
  const today = useToday();
  if (!day) return null;
  return (
    <Card
      label={`${title}: ${formatLongDay(day)}`}
      onPress={() => onChoose(day)}
      style={styles.offer}
    >
      <Text variant="meta" align="center">
        {title}
      </Text>
      <Text variant="cardTitle" color={colors.cyan} align="center">
        {capitalize(formatShortDay(day, today))}
      </Text>
    </Card>
  );
}

function NoSchedule({ onShowAll }) {
  return (
    <EmptyState
      icon="calendar-clear-outline"
      title="Nessuna partita"
      sentence="Questa competizione non ha partite in calendario."
      action={{ label: "Mostra tutte le partite", variant: "secondary", onPress: onShowAll }}
    />
  );
}

/** A day with no matches leads to the nearest ones that have some. */
function EmptyDay({ calendar }) {
  const { isFiltered, daysWithMatches, daysAround, chooseDay, chooseCompetition } = calendar;
  if (isFiltered && daysWithMatches.length === 0) {
    return <NoSchedule onShowAll={() => chooseCompetition(null)} />;
  }
  const sentence = isFiltered
    ? "In questa data la competizione è ferma."
    : "In questa data non si gioca.";
  return (
    <View style={styles.empty}>
      <View>
        <EmptyState icon="calendar-clear-outline" title="Nessuna partita" sentence={sentence} />
      </View>
      <Row gap={space.medium} style={styles.offers}>
        <DayOffer title="Partite precedenti" day={daysAround.previous} onChoose={chooseDay} />
        <DayOffer title="Partite successive" day={daysAround.next} onChoose={chooseDay} />
      </Row>
    </View>
  );
}

export function CalendarList({ calendar }) {
  const { list, competition, entries } = calendar;
  const lastMatches = inListOrder(list.sections.at(-1)?.query?.data ?? []);
  // The note closes the list, so it is about the last matchday shown. Nobody rests from a recovery.
  const lastMatch = lastMatches.filter((match) => !match.isRecovery).at(-1);

  return (
    <MatchList
      list={list}
      ListEmptyComponent={
        <QueryState query={list.playing}>{() => <EmptyDay calendar={calendar} />}</QueryState>
      }
      footer={
        competition &&
        lastMatch && (
          <RestingTeam competition={competition} entries={entries} matchday={lastMatch.matchday} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: "center" },
  offers: { alignItems: "stretch" },
  offer: { flex: 1, gap: 2, padding: space.medium },
});
