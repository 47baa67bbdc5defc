import { useNavigation } from "@react-navigation/native";
import { ListRow } from "../../components/ListRow.js";

/** Opens a season's scorers of a `category`, or of the category of a competition. */
export function CategoryScorersLink({ season, category, competitionId }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="football-outline"
      title="Marcatori di categoria"
      subtitle="Tutti i gironi insieme"
      onPress={() => navigation.navigate("CategoryScorers", { season, category, competitionId })}
    />
  );
}
