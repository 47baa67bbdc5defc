import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { isCalledOff } from "../../../functions/domain/match/resultEntry.js";
import { Card } from "../../components/Card.js";
import { rankTicksFor } from "../../components/charts/geometry.js";
import { TrendChart } from "../../components/charts/TrendChart.js";
import { DataTable } from "../../components/DataTable.js";
import { Row } from "../../components/Layout.js";
import { ListCard } from "../../components/ListCard.js";
import { Notice } from "../../components/Notice.js";
import { StatTiles } from "../../components/StatTiles.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { AnalysisCard } from "../../football/articles/AnalysisCard.js";
import { formatMatchday } from "../../football/matches/labels.js";
import { formatDayAndMonth, formatPosition } from "../../football/results/labels.js";
import { ResultChip } from "../../football/results/ResultChip.js";
import { spokenResultOf, TeamMatchRow } from "../../football/results/TeamMatchRow.js";
import { Crest } from "../../football/teams/Crest.js";
import { useToday } from "../../hooks/useNow.js";
import { space } from "../../theme/tokens.js";
import { countOf, UNKNOWN } from "../../utils/numbers.js";

const POSITION_TITLE = "Posizione in classifica";

const STAGE_COLUMNS = [
  { heading: "G", spoken: "giocate", width: 26, isKey: true },
  { heading: "V", spoken: "vinte", width: 26 },
  { heading: "N", spoken: "pareggiate", width: 26 },
  { heading: "P", spoken: "perse", width: 26 },
  { heading: "Reti", width: 48 },
];

function tilesOf({ records, positions, hasTable }) {
  const { position, points, played, won, drawn, lost } = records.overall;
  const hasSeasonStarted = positions.length > 0;
  const tableTiles = [
    { label: "Posizione", value: hasSeasonStarted ? formatPosition(position) : UNKNOWN },
    { label: "Punti", value: points },
    { label: "Giocate", value: played },
  ];
  return [
    ...(hasTable ? tableTiles : []),
    { label: "Vittorie", value: won },
    { label: "Pareggi", value: drawn },
    { label: "Sconfitte", value: lost },
  ];
}

function PositionCard({ positions, teamCount }) {
  const chartPoints = positions.map(({ matchday, position, points }) => ({
    label: String(matchday),
    name: formatMatchday(matchday),
    detail: countOf(points, "punto", "punti"),
    value: position,
  }));
  return (
    <Card title={POSITION_TITLE}>
      <TrendChart
        title={POSITION_TITLE}
        axisTitle="Giornata"
        points={chartPoints}
        ticks={rankTicksFor(teamCount)}
        formatValue={formatPosition}
        emptySentence="Il grafico parte con il primo risultato del girone."
      />
    </Card>
  );
}

/** `matches` are oldest first, as the form is in a table. */
function LastFiveCard({ matches }) {
  const navigation = useNavigation();
  const today = useToday();
  if (matches.length === 0) return null;
  return (
    <Card title="Ultimi risultati">
      <Row gap={0} style={styles.results}>
        {matches.map((match) => (
          <Touchable
            key={match.matchId}
            label={spokenResultOf(match, today)}
            onPress={() => navigation.navigate("Match", { matchId: match.matchId })}
            style={styles.result}
          >
            <Crest team={match.opponent} size={34} />
            <ResultChip match={match} />
            <Text variant="meta" align="center">
              {formatDayAndMonth(match.day)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

function StagesCard({ stages }) {
  if (stages.length === 0) return null;
  const rows = stages.map(({ id, name, played, won, drawn, lost, gf, ga }) => {
    return { key: id, title: name, cells: [played, won, drawn, lost, `${gf}:${ga}`] };
  });
  return (
    <Card>
      <DataTable heading="Fase" columns={STAGE_COLUMNS} rows={rows} />
    </Card>
  );
}

function Standing({ season }) {
  return (
    <>
      <StatTiles tiles={tilesOf(season)} />
      {season.penalties.map(({ points, reason }, index) => (
        <Notice key={index} tone="warning">
          {`${countOf(points, "punto", "punti")} di penalizzazione: ${reason}`}
        </Notice>
      ))}
      <StagesCard stages={season.stages} />
      <LastFiveCard matches={season.lastFive} />
      {season.hasTable && (
        <PositionCard positions={season.positions} teamCount={season.teamCount} />
      )}
    </>
  );
}

function isAhead({ status, day }, today) {
  return status === "live" || (status === "scheduled" && day >= today);
}

export function SummaryTab({ profile: { season, analysis } }) {
  const today = useToday();
  const nextMatch = season.fixtures.find((match) => isAhead(match, today) && !isCalledOff(match));
  return (
    <>
      {nextMatch && (
        <ListCard title={nextMatch.status === "live" ? "In campo adesso" : "Prossima partita"}>
          <TeamMatchRow match={nextMatch} />
        </ListCard>
      )}
      {!season.exclusion && <Standing season={season} />}
      <AnalysisCard analysis={analysis} players={season.players} />
    </>
  );
}

const styles = StyleSheet.create({
  results: { alignItems: "flex-start", marginHorizontal: -space.tiny },
  result: { width: "20%", alignItems: "center", gap: 6, paddingHorizontal: 2 },
});
