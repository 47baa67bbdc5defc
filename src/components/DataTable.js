import { StyleSheet, View } from "react-native";
import { colors, space } from "../theme/tokens.js";
import { Row } from "./Layout.js";
import { Text } from "./Text.js";
import { useTextScale } from "./useTextScale.js";

function spokenCellsOf(columns, { title, cells }) {
  const parts = columns.map(({ heading, spoken = heading }, index) => `${spoken} ${cells[index]}`);
  return `${title}: ${parts.join(", ")}`;
}

/**
 * Figures in columns, each `{ heading, spoken, width, isKey }`. A row is `{ key, title, cells }`;
 * its `leading` element stands in for the title, and an `isStrong` row is bold throughout.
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
        <Row key={row.key ?? row.title} gap={0} style={styles.row}>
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
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { paddingBottom: space.small },
  heading: { letterSpacing: 0.3 },
  row: { minHeight: 38, borderTopWidth: 1, borderTopColor: colors.hairline },
  title: { flex: 1, minWidth: 0 },
});
