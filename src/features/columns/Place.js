import { StyleSheet } from "react-native";
import { MAX_COLUMN_PLAYERS } from "../../../functions/domain/writing/column.js";
import { Text } from "../../components/Text.js";
import { colors, space } from "../../theme/tokens.js";

/** A player's place in a Top 5+1: 1 to 5, and then the "+1". */
export function placeAt(index) {
  const isPlusOne = index === MAX_COLUMN_PLAYERS - 1;
  return isPlusOne
    ? { label: "+1", color: colors.amber }
    : { label: index + 1, color: colors.cyan };
}

export function Place({ index }) {
  const { label, color } = placeAt(index);
  return (
    <Text variant="smallFigure" color={color} align="center" style={styles.place}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  place: { minWidth: space.large },
});
