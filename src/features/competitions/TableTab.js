import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { computeTable } from "../../../functions/domain/standings/table.js";
import { Card } from "../../components/Card.js";
import { Chips } from "../../components/Chips.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Row } from "../../components/Layout.js";
import { ScrollArea } from "../../components/Page.js";
import { QueryState } from "../../components/QueryState.js";
import { Text } from "../../components/Text.js";
import { MatchdayStepper } from "../../football/competitions/MatchdayStepper.js";
import { useRefreshScreen } from "../../hooks/useRefreshScreen.js";
import { space } from "../../theme/tokens.js";
import { CompetitionLinks } from "./CompetitionLinks.js";
import { Forecast } from "./Forecast.js";
import { legendOf, tableNotesOf, tieOrderNotesOf, zoneAt } from "./tableNotes.js";
import { TableHeadings, TableRow, useTableColumns } from "./TableRow.js";

const VIEWS = [
  { value: "all", label: "Totale", side: null },
  { value: "home", label: "Casa", side: "home" },
  { value: "away", label: "Trasferta", side: "away" },
  { value: "form", label: "Forma", side: null },
];

function Legend({ zones }) {
  if (zones.length === 0) return null;
  return (
    <Row wrap gap={space.tiny}>
      {legendOf(zones).map(({ label, color }, index) => (
        <Row key={index} gap={6} style={styles.legendEntry}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="meta">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

function Table({ competition, results }) {
  const [view, setView] = useState("all");
  const [chosenMatchday, setMatchday] = useState(null);
  const columns = useTableColumns(view === "form");

  const played = [...new Set(results.map((result) => result.matchday))];
  const matchdays = played.sort((first, second) => first - second);
  const matchday = matchdays.includes(chosenMatchday) ? chosenMatchday : matchdays.at(-1);
  const { side } = VIEWS.find(({ value }) => value === view);
  const { zones, penalties } = side ? { zones: [], penalties: [] } : competition;
  const rows = computeTable(competition, results, { matchday, side });
  const notes = [...tableNotesOf(competition, side), ...tieOrderNotesOf(competition, rows)];

  return (
    <>
      <Chips label="Vista della classifica" options={VIEWS} value={view} onChange={setView} />
      <Card style={[styles.table, !matchday && styles.withoutStepper]}>
        {matchday ? (
          <MatchdayStepper matchdays={matchdays} value={matchday} onChange={setMatchday} />
        ) : null}
        <TableHeadings columns={columns} />
        {rows.map((row) => (
          <TableRow
            key={row.teamId}
            row={row}
            competition={competition}
            zone={zoneAt(zones, row.position)}
            isPenalised={penalties.some(({ teamId }) => teamId === row.teamId)}
            columns={columns}
          />
        ))}
      </Card>
      <Legend zones={zones} />
      {notes.map((note, index) => (
        <Text key={index} variant="meta">
          {note}
        </Text>
      ))}
    </>
  );
}

/** `standings` is the query of the competition's standings. */
export function TableTab({ competition, standings }) {
  const refresh = useRefreshScreen();
  if (competition.teamIds.length === 0) {
    return (
      <ScrollArea onRefresh={refresh}>
        <EmptyState
          icon="shield-outline"
          title="Ancora nessuna squadra"
          sentence="La classifica comparirà con le prime squadre iscritte."
        />
      </ScrollArea>
    );
  }
  return (
    <ScrollArea onRefresh={refresh}>
      <QueryState query={standings}>
        {(data) => <Table competition={competition} results={data?.results ?? []} />}
      </QueryState>
      <Forecast stages={standings.data?.forecast} teams={competition.teams} />
      <CompetitionLinks competitionId={competition.id} toCalendar toLeaderboard />
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  table: { padding: 0, paddingVertical: space.tiny, gap: 0, overflow: "hidden" },
  withoutStepper: { paddingTop: space.medium },
  legendEntry: { marginRight: space.medium },
  swatch: { width: 8, height: 8, borderRadius: 4 },
});
