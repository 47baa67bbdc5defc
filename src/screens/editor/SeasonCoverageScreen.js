import { ownersIn } from "../../../functions/domain/match/fixture.js";
import { Text } from "../../components/Text.js";
import { competitionSource } from "../../football/competitions/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { useCall } from "../../hooks/useServer.js";
import { FormLoader } from "../../newsroom/forms/FormLoader.js";
import { CoverageForm } from "../../newsroom/matchDesk/CoverageForm.js";

export default function SeasonCoverageScreen({ route }) {
  const { competitionId } = route.params;
  const call = useCall();
  const assign = (assignees) => call("newsroom.assignSeason", { competitionId, assignees });

  return (
    <FormLoader
      title="Affida la stagione"
      query={useFirestoreQuery(competitionSource(competitionId))}
    >
      {(competition, title) => (
        <CoverageForm
          title={title}
          subtitle={`${competition.name} · ${competition.season}`}
          matches={[ownersIn(competition)]}
          onAssign={assign}
        >
          <Text variant="meta">
            Vale per tutte le partite, giocate e future. Quelle che hai affidato o ripreso a parte
            restano come sono.
          </Text>
        </CoverageForm>
      )}
    </FormLoader>
  );
}
