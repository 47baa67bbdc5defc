import { competitionSource } from "../../football/competitions/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { CompetitionForm } from "../../newsroom/competitionDesk/CompetitionForm.js";
import { FormLoader } from "../../newsroom/forms/FormLoader.js";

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
