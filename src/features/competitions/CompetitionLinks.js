import { useNavigation } from "@react-navigation/native";
import { Card } from "../../components/Card.js";
import { Divider } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";

export function CompetitionLinks({ competitionId, toCalendar, toLeaderboard }) {
  const navigation = useNavigation();
  const openCalendar = () =>
    navigation.popTo("Tabs", { screen: "Calendar", params: { competitionId } });

  return (
    <Card list>
      {toCalendar && (
        <ListRow
          icon="calendar-outline"
          title="Apri nel calendario"
          subtitle="Le partite giorno per giorno"
          onPress={openCalendar}
        />
      )}
      {toCalendar && toLeaderboard && <Divider />}
      {toLeaderboard && (
        <ListRow
          icon="podium-outline"
          title="Classifiche giocatori"
          subtitle="Gol ogni 90', media voto e minuti"
          onPress={() => navigation.navigate("Leaderboard", { competitionId })}
        />
      )}
    </Card>
  );
}
