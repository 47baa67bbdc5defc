import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button.js";
import { Sheet } from "../../components/Sheet.js";
import { CompetitionFinder, CompetitionList } from "../../football/competitions/CompetitionList.js";
import { useCompetitionBrowser } from "../../football/competitions/useCompetitionBrowser.js";
import { space } from "../../theme/tokens.js";

/** `onChoose` gets a competition's id, or null for all of them. */
export function CompetitionFilterSheet({ isFiltered, onChoose, onClose }) {
  const browser = useCompetitionBrowser();
  return (
    <Sheet tall title="Scegli la competizione" onClose={onClose}>
      <CompetitionFinder browser={browser} />
      <View style={styles.list}>
        <CompetitionList browser={browser} onPress={(competition) => onChoose(competition.id)} />
      </View>
      {isFiltered && (
        <Button
          variant="secondary"
          label="Mostra tutte le partite"
          onPress={() => onChoose(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -space.gutter },
});
