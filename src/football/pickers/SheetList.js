import { StyleSheet, View } from "react-native";
import { QueryList } from "../../components/QueryList.js";
import { space } from "../../theme/tokens.js";

/** A QueryList of plain rows that fills a tall Sheet. */
export function SheetList(list) {
  return (
    <View style={styles.fill}>
      <QueryList divided {...list} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list brings its own gutters.
  fill: { flex: 1, marginHorizontal: -space.gutter },
});
