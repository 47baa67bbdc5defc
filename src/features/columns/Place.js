import { StyleSheet } from "react-native";
import { MAX_COLUMN_PLAYERS } from "../../../functions/domain/writing/column.js";
import { Text } from "../../components/Text.js";
import { colors, space } from "../../theme/tokens.js";

/** A player's place in a Top 5+1: 1 to 5, and then the "+1". */
export function Place({ index }) {
  const isPlusOne = index === MAX_COLUMN_PLAYERS - 1;
  return (
    <Text
      variant="smallFigure"
      color={isPlusOne ? colors.amber : colors.cyan}
      align="center"
      style={styles.place}
    >
      {isPlusOne ? "+1" : index + 1}
    </Text>
  );
}

const styles = StyleSheet.create({
  place: { minWidth: space.large },
});
