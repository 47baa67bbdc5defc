import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Card } from "../../components/Card.js";
import { DataTable } from "../../components/DataTable.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { colors, space } from "../../theme/tokens.js";
import { basisOf, METRICS } from "./metrics.js";
import { seasonChartsOf } from "./trends.js";
import { TrendsCard } from "./TrendsCard.js";

const COLUMNS = [
  { metric: "appearances", heading: "Pr", width: 28 },
  { metric: "goals", heading: "Gol", width: 32, isKey: true },
  { metric: "penalties", heading: "Rig", width: 29 },
  { metric: "minutes", heading: "Min", width: 50 },
  { metric: "averageRating", heading: "MV", width: 39 },
].map((column) => ({ ...column, spoken: METRICS[column.metric].label }));

function cellsOf(figures) {
  return COLUMNS.map(({ metric }) => METRICS[metric].format(figures[metric]));
}

function Spell({ team, competition }) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate("Team", { teamId: team.id, competitionId: competition.id })
      }
      style={styles.spell}
    >
      <Text variant="pill" color={colors.cyan}>
        {competition.season}
      </Text>
      <Text variant="keyCell" numberOfLines={2}>
        {team.name}
      </Text>
      <Text variant="meta" numberOfLines={2}>
        {competition.name}
      </Text>
    </Touchable>
  );
}

function rowsOfSeason({ season, spells, figures }) {
  const rows = [...spells].reverse().map((spell) => ({
    key: `${spell.team.id} ${spell.competition.id}`,
    title: `${season}, ${spell.team.name}`,
    leading: <Spell {...spell} />,
    cells: cellsOf(spell.figures),
  }));
  const total = { title: `Totale ${season}`, cells: cellsOf(figures), isStrong: true };
  return spells.length > 1 ? [...rows, total] : rows;
}

export function CareerTab({ profile: { seasons, career } }) {
  const rows = [
    ...[...seasons].reverse().flatMap(rowsOfSeason),
    { title: "Carriera", cells: cellsOf(career), isStrong: true },
  ];
  return (
    <>
      <Card title="Stagioni e squadre">
        <DataTable heading="Stagione" columns={COLUMNS} rows={rows} />
        <Text variant="meta">{`PR presenze, RIG rigori segnati, MV media voto. ${basisOf(career)}`}</Text>
      </Card>
      <TrendsCard title="Stagione per stagione" charts={seasonChartsOf(seasons)} />
    </>
  );
}

const styles = StyleSheet.create({
  spell: { paddingVertical: space.small },
});
