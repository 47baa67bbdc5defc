import { competitionSource } from "../../features/competitions/queries.js";
import { NewSeasonForm } from "../../features/desk/competition/NewSeasonForm.js";
import { FormLoader } from "../../features/desk/forms/FormLoader.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";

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
