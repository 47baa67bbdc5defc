import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../../components/EmptyState.js";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";

export function FollowPrompt() {
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        icon="star-outline"
        title="Per chi fai il tifo?"
        sentence="Segui squadre, giocatori e competizioni: qui trovi le loro partite, i risultati e le notizie. Non serve un account."
        action={{ label: "Scegli chi seguire", onPress: () => navigation.navigate("FollowPicker") }}
      />
      <ListCard>
        <ListRow
          icon="radio-outline"
          title="Chi è in campo adesso"
          subtitle="Le partite minuto per minuto"
          onPress={() => navigation.navigate("Live")}
        />
        <ListRow
          icon="trophy-outline"
          title="Classifiche e marcatori"
          subtitle="Dall'Eccellenza all'Under 14"
          onPress={() => navigation.navigate("Competitions")}
        />
      </ListCard>
    </>
  );
}
