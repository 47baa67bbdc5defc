import { StyleSheet } from "react-native";
import { Card } from "../../components/Card.js";
import { Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { colors, space } from "../../theme/tokens.js";
import { BracketSide } from "./BracketSide.js";
import { tableNotesOf, tieOrderNotesOf } from "./tableNotes.js";
import { TableHeadings, TableRow, useTableColumns } from "./TableRow.js";

const QUALIFYING = { label: "Qualificazione", color: colors.green };

/** A group's table, or its sides while some are unknown. */
export function GroupCard({ group, stage, competition }) {
  const columns = useTableColumns("all");
  const { teams } = competition;
  const { name, sides, table, qualifyingPlaces } = group;

  if (table.length === 0 || table.some(({ teamId }) => !teams[teamId])) {
    return (
      <Card title={name}>
        <Stack gap={0}>
          {sides.map((side, index) => (
            <BracketSide key={index} side={side} teams={teams} />
          ))}
        </Stack>
      </Card>
    );
  }

  const isInGroup = (rule) => table.some(({ teamId }) => teamId === rule.teamId);
  const penalties = stage.penalties.filter(isInGroup);
  const rules = { ...stage, teams, penalties, exclusions: stage.exclusions.filter(isInGroup) };
  const notes = [...tableNotesOf(rules), ...tieOrderNotesOf(rules, table)];
  // Where every place leads somewhere, as in an autumn phase, none stands out.
  const markedPlaces = qualifyingPlaces.length < table.length ? qualifyingPlaces : [];

  return (
    <Card flush style={styles.table}>
      <TableHeadings name={name} columns={columns} />
      {table.map((row) => (
        <TableRow
          key={row.teamId}
          row={row}
          competition={competition}
          zone={markedPlaces.includes(row.position) ? QUALIFYING : null}
          isPenalised={penalties.some(({ teamId }) => teamId === row.teamId)}
          columns={columns}
        />
      ))}
      {notes.length > 0 && (
        <Text variant="meta" style={styles.notes}>
          {notes.join("\n")}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { paddingTop: space.medium },
  notes: { padding: space.medium },
});
