import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { liveMatchesIn } from "../../../functions/domain/match/liveShards.js";
import { computeLiveTable } from "../../../functions/domain/standings/liveTable.js";
import { computeTable } from "../../../functions/domain/standings/table.js";
import { Card } from "../../components/Card.js";
import { Chips } from "../../components/Chips.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Row } from "../../components/Layout.js";
import { ScrollArea } from "../../components/Page.js";
import { Pill } from "../../components/Pill.js";
import { QueryState } from "../../components/QueryState.js";
import { ShareButton } from "../../components/sharing/ShareButton.js";
import { Text } from "../../components/Text.js";
import { MatchdayStepper } from "../../football/competitions/MatchdayStepper.js";
import { formatMatchday } from "../../football/matches/labels.js";
import { liveOfCompetitionSource, liveShardSource } from "../../football/matches/queries.js";
import { useConnectionCheck } from "../../football/matches/useConnectionCheck.js";
import { useIsOffline } from "../../hooks/useConnection.js";
import { SAFETY_REFETCH, useLiveQuery } from "../../hooks/useFirestore.js";
import { useRefreshScreen } from "../../hooks/useRefreshScreen.js";
import { colors, space } from "../../theme/tokens.js";
import { CompetitionLinks } from "./CompetitionLinks.js";
import { Forecast } from "./Forecast.js";
import { legendOf, tableNotesOf, tieOrderNotesOf, zoneAt } from "./tableNotes.js";
import { TablePoster } from "./TablePoster.js";
import { TableHeadings, TableRow, useTableColumns } from "./TableRow.js";

const VIEWS = [
  { value: "all", label: "Totale", side: null },
  { value: "live", label: "In diretta", side: null },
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

// Zones and penalties belong to the whole table only.
function markingsOf({ zones, penalties }, view) {
  return view.side ? { zones: [], penalties: [] } : { zones, penalties };
}

function Table({ competition, view, rows, heading }) {
  const columns = useTableColumns(view.value);
  const { zones, penalties } = markingsOf(competition, view);
  const notes = [...tableNotesOf(competition, view.side), ...tieOrderNotesOf(competition, rows)];

  return (
    <>
      <Card flush style={[styles.table, !heading && styles.withoutHeading]}>
        {heading}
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

function MatchdayTable({ competition, view }) {
  const { results } = competition;
  const [chosenMatchday, setMatchday] = useState(null);
  const played = [...new Set(results.map((result) => result.matchday))];
  const matchdays = played.sort((first, second) => first - second);
  const matchday = matchdays.includes(chosenMatchday) ? chosenMatchday : matchdays.at(-1);
  const rows = computeTable(competition, results, { matchday, side: view.side });
  const heading = matchdays.length > 0 && (
    <MatchdayStepper matchdays={matchdays} value={matchday} onChange={setMatchday} />
  );

  const sideLabel = view.side && `in ${view.label.toLowerCase()}`;
  const title = ["Classifica", sideLabel, matchday && `· ${formatMatchday(matchday)}`]
    .filter(Boolean)
    .join(" ");

  return (
    <>
      <Table competition={competition} view={view} rows={rows} heading={heading} />
      <ShareButton
        label="Condividi la classifica"
        text={`Classifica di ${competition.name}`}
        path={`competizione/${competition.id}`}
        renderPoster={(format) => (
          <TablePoster
            competition={{ ...competition, ...markingsOf(competition, view) }}
            rows={rows}
            title={title}
            format={format}
          />
        )}
      />
    </>
  );
}

function LiveTable({ competition, view }) {
  const query = useLiveQuery(liveOfCompetitionSource(competition.id), SAFETY_REFETCH);
  const isBehind = Boolean(useConnectionCheck(query.data ?? [], { enabled: true }) ?? query.error);
  const heading = (
    <Row wrap style={styles.liveHeading}>
      {isBehind ? (
        <Pill label="Non aggiornata" color={colors.amber} />
      ) : (
        <Pill label="In diretta" color={colors.red} pulsing />
      )}
      <Text variant="meta">Se le partite finissero ora</Text>
    </Row>
  );

  function renderTable(matches) {
    const rows = computeLiveTable(competition, competition.results, matches);
    return <Table competition={competition} view={view} rows={rows} heading={heading} />;
  }

  return <QueryState query={query}>{renderTable}</QueryState>;
}

/** The live view is offered while a match is on, and its matches are read only once it is chosen. */
function TableViews({ competition }) {
  const { id, liveCovered } = competition;
  const [chosen, setChosen] = useState("all");
  const isOffline = useIsOffline();
  const shard = useLiveQuery(liveShardSource(id), { enabled: liveCovered });
  const isPlaying = liveMatchesIn(shard.data).some(({ competitionId }) => competitionId === id);
  const views = VIEWS.filter(({ value }) => value !== "live" || (isPlaying && !isOffline));
  const view = views.find(({ value }) => value === chosen) ?? views[0];
  const Content = view.value === "live" ? LiveTable : MatchdayTable;

  return (
    <>
      <Chips
        label="Vista della classifica"
        options={views}
        value={view.value}
        onChange={setChosen}
      />
      <Content competition={competition} view={view} />
      {view.value === "all" && <Forecast stages={competition.forecast} teams={competition.teams} />}
    </>
  );
}

/** `competition` is what `unpackTable` gives. */
export function TableTab({ competition }) {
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
      <TableViews competition={competition} />
      <CompetitionLinks competitionId={competition.id} />
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  table: { paddingVertical: space.tiny },
  withoutHeading: { paddingTop: space.medium },
  liveHeading: { paddingHorizontal: space.medium, paddingVertical: space.small },
  legendEntry: { marginRight: space.medium },
  swatch: { width: 8, height: 8, borderRadius: 4 },
});
