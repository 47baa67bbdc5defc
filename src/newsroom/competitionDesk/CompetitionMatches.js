import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { hasLeague } from "../../../functions/domain/competitions/competition.js";
import { unpackSchedule } from "../../../functions/domain/competitions/matchdayList.js";
import {
  currentMatchday,
  isLeagueMatchday,
  matchdaysOf,
} from "../../../functions/domain/competitions/schedule.js";
import { Button } from "../../components/Button.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Row } from "../../components/Layout.js";
import { ScrollArea } from "../../components/Page.js";
import { QueryList } from "../../components/QueryList.js";
import { QueryState } from "../../components/QueryState.js";
import { MatchdayStepper } from "../../football/competitions/MatchdayStepper.js";
import { scheduleSource } from "../../football/competitions/queries.js";
import { MatchRow } from "../../football/matches/MatchRow.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { useToday } from "../../hooks/useNow.js";
import { useRefreshScreen } from "../../hooks/useRefreshScreen.js";
import { LinkRow, Menu } from "../desk/Menu.js";
import { useMatchday } from "./useMatchday.js";

const NO_MATCHES = {
  icon: "calendar-clear-outline",
  title: "Nessuna partita",
  sentence: "Importa il calendario: le squadre che mancano vengono create e iscritte.",
};

const NOT_DRAWN = {
  ...NO_MATCHES,
  sentence: "Inserisci sorteggio e date in «Fasi»: le partite nascono da lì.",
};

function WaysToAdd({ competition, matchday }) {
  const competitionId = competition.id;
  if (competition.archived || !hasLeague(competition) || !isLeagueMatchday(matchday)) return null;
  return (
    <Menu>
      <LinkRow
        icon="cloud-upload-outline"
        title="Importa il calendario"
        subtitle="Da celle incollate o da un file CSV o XLSX"
        to="Import"
        params={{ competitionId, kind: "calendar" }}
      />
      <LinkRow
        icon="add"
        title="Nuova partita"
        to="MatchForm"
        params={{ preset: { competitionId, matchday } }}
      />
    </Menu>
  );
}

function Matchday({ competition, entries }) {
  const navigation = useNavigation();
  const refresh = useRefreshScreen();
  const today = useToday();
  const [chosen, setChosen] = useState(null);
  const matchdays = matchdaysOf(entries).map((entry) => entry.matchday);
  const matchday = matchdays.includes(chosen) ? chosen : currentMatchday(entries, today);
  const matches = useMatchday(competition.id, matchday);
  const params = { competitionId: competition.id, matchday };

  const header = (
    <>
      <MatchdayStepper
        matchdays={matchdays}
        entries={entries}
        value={matchday}
        onChange={setChosen}
      />
      <Row>
        <Button
          compact
          icon="keypad-outline"
          label="Risultati"
          onPress={() => navigation.navigate("ResultsGrid", params)}
          style={styles.half}
        />
        <Button
          compact
          variant="secondary"
          icon="person-add-outline"
          label="Affida"
          onPress={() => navigation.navigate("MatchdayCoverage", params)}
          style={styles.half}
        />
      </Row>
    </>
  );

  return (
    <QueryList
      query={matches}
      onRefresh={refresh}
      header={header}
      renderItem={({ item }) => (
        <MatchRow
          match={item}
          showDay
          onPress={() => navigation.navigate("MatchDesk", { matchId: item.id })}
        />
      )}
      empty={NO_MATCHES}
      footer={<WaysToAdd competition={competition} matchday={matchday} />}
    />
  );
}

export function CompetitionMatches({ competition }) {
  const schedule = useFirestoreQuery(scheduleSource(competition.id), { select: unpackSchedule });
  const entries = schedule.data ?? [];
  if (entries.length > 0) return <Matchday competition={competition} entries={entries} />;

  return (
    <ScrollArea onRefresh={schedule.refetch}>
      <QueryState query={schedule}>
        {() => (
          <>
            <EmptyState {...(hasLeague(competition) ? NO_MATCHES : NOT_DRAWN)} />
            <WaysToAdd competition={competition} matchday={1} />
          </>
        )}
      </QueryState>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
