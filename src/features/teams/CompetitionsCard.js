import { useNavigation } from "@react-navigation/native";
import { ListCard } from "../../components/ListCard.js";
import { teamCompetitionsSource } from "../../football/competitions/queries.js";
import { CompetitionRow } from "../../football/pickers/EntityRows.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";

/** The way to the tables and results of a team's latest season, which need no subscription. */
export function CompetitionsCard({ teamId }) {
  const navigation = useNavigation();
  const { data: newestFirst = [] } = useFirestoreQuery(teamCompetitionsSource(teamId));
  const competitions = newestFirst.filter(({ season }) => season === newestFirst[0].season);

  return (
    <ListCard>
      {competitions.map((competition) => (
        <CompetitionRow
          key={competition.id}
          entity={competition}
          subtitle={`Classifica e risultati ${competition.season}, gratis`}
          onPress={() => navigation.navigate("Competition", { competitionId: competition.id })}
        />
      ))}
    </ListCard>
  );
}
