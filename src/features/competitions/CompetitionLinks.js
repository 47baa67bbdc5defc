import { useNavigation } from "@react-navigation/native";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { SUSPENSIONS_TITLE } from "../../football/discipline/labels.js";

export function CompetitionLinks({ competitionId, toCalendar, toLeaderboard }) {
  const navigation = useNavigation();
  const openCalendar = () =>
    navigation.popTo("Tabs", { screen: "Calendar", params: { competitionId } });

  return (
    <ListCard>
      {toCalendar && (
        <ListRow
          icon="calendar-outline"
          title="Apri nel calendario"
          subtitle="Le partite giorno per giorno"
          onPress={openCalendar}
        />
      )}
      <ListRow
        icon="hand-left-outline"
        title={SUSPENSIONS_TITLE}
        subtitle="Chi salta la prossima partita"
        onPress={() => navigation.navigate("Suspensions", { competitionId })}
      />
      {toLeaderboard && (
        <ListRow
          icon="podium-outline"
          title="Classifiche giocatori"
          subtitle="Gol ogni 90', media voto e minuti"
          onPress={() => navigation.navigate("Leaderboard", { competitionId })}
        />
      )}
    </ListCard>
  );
}
