import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Card } from "../../components/Card.js";
import { Meter } from "../../components/Meter.js";
import { NoChart } from "../../components/charts/NoChart.js";
import { DataTable } from "../../components/DataTable.js";
import { Stack } from "../../components/Layout.js";
import { ListCard } from "../../components/ListCard.js";
import { StatTiles } from "../../components/StatTiles.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { GoalBandsChart } from "../../football/results/GoalBandsChart.js";
import { space } from "../../theme/tokens.js";
import { countOf, formatDecimal, formatSigned } from "../../utils/numbers.js";

const VENUE_COLUMNS = [
  { record: "home", heading: "Casa", width: 44 },
  { record: "away", heading: "Fuori", width: 52 },
  { record: "overall", heading: "Totale", width: 60, isKey: true },
];

const VENUE_FIGURES = [
  { name: "points", title: "Punti" },
  { name: "played", title: "Giocate" },
  { name: "won", title: "Vittorie" },
  { name: "drawn", title: "Pareggi" },
  { name: "lost", title: "Sconfitte" },
  { name: "gf", title: "Gol fatti" },
  { name: "ga", title: "Gol subiti" },
  { name: "scoredPerMatch", title: "Fatti a partita", decimals: 2 },
  { name: "concededPerMatch", title: "Subiti a partita", decimals: 2 },
  { name: "cleanSheets", title: "Senza subire gol" },
  { name: "scoreless", title: "Senza segnare" },
  { name: "yellows", title: "Ammonizioni" },
  { name: "reds", title: "Espulsioni" },
];

function tilesOf({ gf, ga }) {
  return [
    { label: "Gol fatti", value: gf },
    { label: "Gol subiti", value: ga },
    { label: "Differenza", value: formatSigned(gf - ga) },
  ];
}

function leftOutOf({ scored, conceded, awardedMatches }) {
  const kinds = [
    [scored.untimed, "gol fatto senza minuto", "gol fatti senza minuto"],
    [conceded.untimed, "gol subito senza minuto", "gol subiti senza minuto"],
    [awardedMatches, "partita decisa a tavolino", "partite decise a tavolino"],
  ];
  return kinds.filter(([count]) => count > 0).map((kind) => countOf(...kind));
}

function GoalBandsCard({ timing }) {
  const { scored, conceded } = timing;
  const hasTimedGoals = [...scored.counts, ...conceded.counts].some((count) => count > 0);
  const leftOut = leftOutOf(timing);
  return (
    <Card title="Quando arrivano i gol">
      {hasTimedGoals ? (
        <GoalBandsChart scored={scored.counts} conceded={conceded.counts} />
      ) : (
        <NoChart>Nessun gol ha ancora il minuto.</NoChart>
      )}
      {leftOut.length > 0 && (
        <Text variant="meta">{`Fuori dal grafico: ${leftOut.join(", ")}.`}</Text>
      )}
    </Card>
  );
}

function HomeAndAwayCard({ records, isPenalised }) {
  const figures = VENUE_FIGURES.filter(
    ({ name }) => name !== "points" || records.overall.points !== null,
  );
  const rows = figures.map(({ name, title, decimals = 0 }) => {
    const cells = VENUE_COLUMNS.map(({ record }) => formatDecimal(records[record][name], decimals));
    return { title, cells };
  });
  const recorded = countOf(records.overall.matchesWithLineup, "partita", "partite");
  return (
    <Card title="In casa e in trasferta">
      <DataTable columns={VENUE_COLUMNS} rows={rows} />
      <Text variant="meta">
        {`Cartellini su ${recorded} con formazione.`}
        {isPenalised && " Il totale dei punti sconta la penalizzazione."}
      </Text>
    </Card>
  );
}

function ScorerRow({ scorer: { playerId, name, goals, penalties }, maxGoals, season }) {
  const navigation = useNavigation();
  const penaltyNote = penalties > 0 ? ` (${penalties} su rigore)` : "";
  return (
    <Touchable
      label={`${name}: ${goals} gol${penaltyNote}`}
      onPress={() => navigation.navigate("Player", { playerId, season })}
      style={styles.scorer}
    >
      <Stack grow gap={6}>
        <Text variant="strong">
          {name}
          <Text variant="meta">{penaltyNote}</Text>
        </Text>
        <Meter share={goals / maxGoals} />
      </Stack>
      <Text variant="figure" align="right" style={styles.goals}>
        {goals}
      </Text>
    </Touchable>
  );
}

function ScorersCard({ scorers, season }) {
  return (
    <ListCard title="Marcatori" foldAfter={5}>
      {scorers.map((scorer) => (
        <ScorerRow
          key={scorer.playerId}
          scorer={scorer}
          maxGoals={scorers[0].goals}
          season={season}
        />
      ))}
    </ListCard>
  );
}

export function StatisticsTab({ profile: { competition, season } }) {
  const scorersCard = <ScorersCard scorers={season.scorers} season={competition.season} />;
  if (season.exclusion) return scorersCard;
  return (
    <>
      <StatTiles tiles={tilesOf(season.records.overall)} />
      <GoalBandsCard timing={season.goalTiming} />
      {scorersCard}
      <HomeAndAwayCard records={season.records} isPenalised={season.penalties.length > 0} />
    </>
  );
}

const styles = StyleSheet.create({
  scorer: { flexDirection: "row", alignItems: "center", gap: space.medium, paddingVertical: 10 },
  goals: { minWidth: 32 },
});
