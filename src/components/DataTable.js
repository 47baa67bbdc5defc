import { StyleSheet, View } from "react-native";
import { colors, space } from "../theme/tokens.js";
import { Row } from "./Layout.js";
import { Text } from "./Text.js";
import { useTextScale } from "./useTextScale.js";

function spokenCellsOf(columns, { title, spokenTitle = title, cells }) {
  const parts = columns.map(({ heading, spoken = heading }, index) => `${spoken} ${cells[index]}`);
  return `${spokenTitle}: ${parts.join(", ")}`;
}

/**
 * Figures in columns, each `{ heading, spoken, width, isKey }`. A row is
 * `{ key, title, spokenTitle, cells }`. Its `leading` element stands in for the title, its `above`
 * element has a line to itself, and an `isStrong` row is bold throughout.
 */
export function DataTable({ heading, columns, rows }) {
  const textScale = useTextScale();
  const widthOf = (column) => ({ width: column.width * textScale });

  return (
    <View>
      <Row aria-hidden gap={0} style={styles.headings}>
        <Text variant="label" numberOfLines={1} style={[styles.heading, styles.title]}>
          {heading}
        </Text>
        {columns.map((column) => (
          <Text
            key={column.heading}
            variant="label"
            align="right"
            style={[styles.heading, widthOf(column)]}
          >
            {column.heading}
          </Text>
        ))}
      </Row>
      {rows.map((row) => (
        <View key={row.key ?? row.title} style={styles.row}>
          {row.above}
          <Row gap={0} style={row.above ? styles.secondLine : styles.line}>
            <View style={styles.title}>
              {row.leading ?? (
                <Text aria-hidden variant={row.isStrong ? "keyCell" : "cell"}>
                  {row.title}
                </Text>
              )}
            </View>
            <Row accessible aria-label={spokenCellsOf(columns, row)} gap={0}>
              {columns.map((column, index) => (
                <Text
                  key={column.heading}
                  variant={column.isKey || row.isStrong ? "keyCell" : "cell"}
                  align="right"
                  style={widthOf(column)}
                >
                  {row.cells[index]}
                </Text>
              ))}
            </Row>
          </Row>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { paddingBottom: space.small },
  heading: { letterSpacing: 0.3 },
  row: { borderTopWidth: 1, borderTopColor: colors.hairline },
  line: { minHeight: 38 },
  secondLine: { paddingBottom: space.medium },
  title: { flex: 1 },
});
