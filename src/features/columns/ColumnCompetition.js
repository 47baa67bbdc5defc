import { useNavigation } from "@react-navigation/native";
import { Card } from "../../components/Card.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { competitionSource } from "../../football/competitions/queries.js";
import { CompetitionRow } from "../../football/pickers/EntityRows.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";

export function ColumnCompetition({ competitionId }) {
  const navigation = useNavigation();
  const { data: competition } = useFirestoreQuery(competitionSource(competitionId));
  if (!competition) return null;

  return (
    <>
      <SectionLabel>Classifica e marcatori</SectionLabel>
      <Card list>
        <CompetitionRow
          entity={competition}
          onPress={() => navigation.navigate("Competition", { competitionId })}
        />
      </Card>
    </>
  );
}
