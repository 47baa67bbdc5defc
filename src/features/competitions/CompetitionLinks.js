import { useNavigation } from "@react-navigation/native";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { SUSPENSIONS_TITLE } from "../../football/discipline/labels.js";

export function CompetitionLinks({ competitionId }) {
  const navigation = useNavigation();
  const openCalendar = () =>
    navigation.popTo("Tabs", { screen: "Calendar", params: { competitionId } });

  return (
    <ListCard>
      <ListRow
        icon="calendar-outline"
        title="Apri nel calendario"
        subtitle="Le partite giorno per giorno"
        onPress={openCalendar}
      />
      <ListRow
        icon="hand-left-outline"
        title={SUSPENSIONS_TITLE}
        subtitle="Chi salta la prossima partita"
        onPress={() => navigation.navigate("Suspensions", { competitionId })}
      />
    </ListCard>
  );
}
