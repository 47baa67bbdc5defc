import { StyleSheet, View } from "react-native";
import { COLUMN_LABELS } from "../../../functions/domain/writing/column.js";
import { Icon } from "../../components/Icon.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { colors, radius, sizes, space, tintedBox } from "../../theme/tokens.js";
import { filingLabelOf } from "./labels.js";

const COLUMN_COLORS = { top5plus1: colors.cyan, gemme: colors.green };

function ColumnBadge({ kind }) {
  const color = COLUMN_COLORS[kind];
  return (
    <View role="img" aria-label={COLUMN_LABELS[kind]} style={[styles.badge, tintedBox(color)]}>
      {kind === "gemme" ? (
        <Icon name="diamond-outline" color={color} size={22} />
      ) : (
        <Text variant="smallFigure" color={color} allowFontScaling={false}>
          5+1
        </Text>
      )}
    </View>
  );
}

export function ColumnTitle({ column }) {
  return (
    <Row gap={space.medium}>
      <ColumnBadge kind={column.kind} />
      <Stack grow gap={2}>
        <Text variant="label" color={COLUMN_COLORS[column.kind]}>
          {filingLabelOf(column)}
        </Text>
        <Text variant="cardTitle">{column.title || "Senza titolo"}</Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.target,
    height: sizes.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
