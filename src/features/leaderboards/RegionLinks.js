import { useNavigation } from "@react-navigation/native";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { CategoryScorersLink } from "../../football/scorers/CategoryScorersLink.js";

/** The way to the lists that span gironi. With no `category` they open on all, or on the first. */
export function RegionLinks({ season, category }) {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="podium-outline"
        title="I migliori della regione"
        subtitle="Per annata, ruolo e provincia"
        onPress={() => navigation.navigate("Leaderboard", { season, category })}
      />
      <CategoryScorersLink season={season} category={category} />
    </ListCard>
  );
}
