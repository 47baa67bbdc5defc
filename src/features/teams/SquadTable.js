import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../../components/Card.js";
import { DataTable } from "../../components/DataTable.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { Segments } from "../../components/Segments.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { useTextScale } from "../../components/useTextScale.js";
import { readingOf } from "../../football/players/metrics.js";
import { space } from "../../theme/tokens.js";
import { squadGroupsOf } from "./squadGroups.js";

const COLUMNS = [
  { value: "appearances", label: "Presenze", heading: "Pr", width: 24 },
  { value: "minutes", label: "Minuti", heading: "Min", width: 44 },
  { value: "goals", label: "Gol", heading: "Gol", width: 34 },
  { value: "cards", label: "Cartellini", heading: "A/E", width: 38 },
  { value: "averageRating", label: "Voto", heading: "Voto", width: 44 },
];

// With larger text the figures leave no room for a name beside them.
const MAX_SCALE_FOR_ONE_LINE = 1.1;

function cellOf(figures, column) {
  return column === "cards"
    ? `${figures.yellows}/${figures.reds}`
    : readingOf(figures, column).value;
}

function PlayerLink({ player: { id, name }, season, detail }) {
  const navigation = useNavigation();
  return (
    <Touchable
      label={name}
      onPress={() => navigation.navigate("Player", { playerId: id, season })}
      style={styles.player}
    >
      <Text variant="keyCell">{name}</Text>
      {detail && <Text variant="meta">{detail}</Text>}
    </Touchable>
  );
}

/** Those who have played for a team in one competition, by position. */
export function SquadTable({ players, season }) {
  const [sortedBy, setSortedBy] = useState("appearances");
  const isOneLine = useTextScale() <= MAX_SCALE_FOR_ONE_LINE;
  const columns = COLUMNS.map((column) => {
    return { ...column, spoken: column.label, isKey: column.value === sortedBy };
  });

  function rowOf(player) {
    const cells = COLUMNS.map(({ value }) => cellOf(player.figures, value));
    const row = { key: player.id, spokenTitle: player.name, cells };
    const link = { player, season };
    if (isOneLine) return { ...row, leading: <PlayerLink {...link} detail={player.birthYear} /> };
    return { ...row, above: <PlayerLink {...link} />, title: player.birthYear };
  }

  return (
    <>
      <SectionLabel>Ordina per</SectionLabel>
      <Segments options={COLUMNS} value={sortedBy} onChange={setSortedBy} />
      {squadGroupsOf(players, sortedBy).map((group) => (
        <Card key={group.title} title={!isOneLine && group.title} style={styles.group}>
          <DataTable
            heading={isOneLine ? group.title : "Anno"}
            columns={columns}
            rows={group.players.map(rowOf)}
          />
        </Card>
      ))}
      <Text variant="meta">
        A/E: ammonizioni ed espulsioni. Presenze e minuti vengono dalle partite con formazione, e la
        media voto parte dal terzo voto.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: space.medium, paddingBottom: space.tiny },
  player: { paddingVertical: space.tiny },
});
