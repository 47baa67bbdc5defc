import { competitionSource } from "../../football/competitions/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { NewSeasonForm } from "../../newsroom/competitionDesk/NewSeasonForm.js";
import { FormLoader } from "../../newsroom/forms/FormLoader.js";

export default function NewSeasonFormScreen({ route, navigation }) {
  const query = useFirestoreQuery(competitionSource(route.params.competitionId));
  const openSeason = ({ id }) => navigation.popTo("CompetitionDesk", { competitionId: id });

  return (
    <FormLoader title="Nuova stagione" query={query}>
      {(competition, title) => (
        <NewSeasonForm title={title} competition={competition} onSaved={openSeason} />
      )}
    </FormLoader>
  );
}
