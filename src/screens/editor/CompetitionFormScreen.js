import { competitionSource } from "../../features/competitions/queries.js";
import { CompetitionForm } from "../../features/desk/competition/CompetitionForm.js";
import { FormLoader } from "../../features/desk/forms/FormLoader.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";

export default function CompetitionFormScreen({ route, navigation }) {
  const { competitionId } = route.params;
  const isNew = !competitionId;
  const query = useFirestoreQuery(competitionSource(competitionId), { enabled: !isNew });
  const openDesk = ({ id }) => navigation.replace("CompetitionDesk", { competitionId: id });

  return (
    <FormLoader
      title={isNew ? "Nuova competizione" : "Modifica la competizione"}
      query={query}
      isNew={isNew}
    >
      {(competition, title) => (
        <CompetitionForm
          title={title}
          competition={competition}
          onSaved={isNew ? openDesk : undefined}
        />
      )}
    </FormLoader>
  );
}
