import { competitionSource } from "../../football/competitions/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { useServerQuery } from "../../hooks/useServer.js";
import { FormLoader } from "../../newsroom/forms/FormLoader.js";
import { SanctionForm } from "../../newsroom/sanctions/SanctionForm.js";

const TITLE = "Provvedimento";

export default function SanctionFormScreen({ route }) {
  const { competitionId, sanctionId, fromCards, lastDays } = route.params;
  const competitionQuery = useFirestoreQuery(competitionSource(competitionId));
  const query = useServerQuery(
    "newsroom.getSanction",
    { id: sanctionId },
    { enabled: Boolean(sanctionId) },
  );
  return (
    <FormLoader title={TITLE} query={competitionQuery}>
      {(competition) => (
        <FormLoader title={TITLE} query={query} isNew={!sanctionId}>
          {(stored, title) => (
            <SanctionForm
              title={title}
              competition={competition}
              stored={stored}
              fromCards={fromCards}
              lastDays={lastDays}
            />
          )}
        </FormLoader>
      )}
    </FormLoader>
  );
}
