import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { otherSide } from "../../../functions/domain/match/sides.js";
import { Card } from "../../components/Card.js";
import { rankTicksFor } from "../../components/charts/geometry.js";
import { TrendChart } from "../../components/charts/TrendChart.js";
import { Row } from "../../components/Layout.js";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { StatTiles } from "../../components/StatTiles.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { AnalysisCard } from "../../football/articles/AnalysisCard.js";
import { formatMatchday } from "../../football/matches/labels.js";
import { formatDayAndMonth, formatPosition } from "../../football/results/labels.js";
import { RecordsTable } from "../../football/results/RecordsTable.js";
import { ResultChip } from "../../football/results/ResultChip.js";
import { spokenResultOf, TeamMatchRow } from "../../football/results/TeamMatchRow.js";
import { Crest } from "../../football/teams/Crest.js";
import { useToday } from "../../hooks/useNow.js";
import { colors, space } from "../../theme/tokens.js";
import { countOf, UNKNOWN } from "../../utils/numbers.js";

const POSITION_TITLE = "Posizione in classifica";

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
  return (
    <Card>
      <RecordsTable heading="Fase" records={stages} />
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

function NextMatchCard({ match, shownCompetitionId }) {
  const navigation = useNavigation();
  const openOpponent = () =>
    navigation.navigate("Opponent", { matchId: match.matchId, side: otherSide(match.side) });
  return (
    <ListCard title={match.status === "live" ? "In campo adesso" : "Prossima partita"}>
      <TeamMatchRow match={match}>
        {match.competition.id !== shownCompetitionId && (
          <Text variant="meta" color={colors.cyan}>
            {match.competition.name}
          </Text>
        )}
      </TeamMatchRow>
      <ListRow
        icon="clipboard-outline"
        title="L'avversario"
        subtitle="Formazioni, squalificati e numeri"
        onPress={openOpponent}
      />
    </ListCard>
  );
}

export function SummaryTab({ profile: { competition, season, nextMatch, analysis } }) {
  return (
    <>
      {nextMatch?.competition.season === competition.season && (
        <NextMatchCard match={nextMatch} shownCompetitionId={competition.id} />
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
