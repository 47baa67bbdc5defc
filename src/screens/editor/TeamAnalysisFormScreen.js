import { DraftPage } from "../../features/drafts/DraftPage.js";
import { ANALYSIS_DRAFT } from "../../features/drafts/draftKinds.js";
import { teamTitleOf } from "../../features/pickers/labels.js";
import { TeamAnalysisFields, TeamAnalysisPreview } from "../../features/reports/TeamAnalysis.js";
import { teamSource } from "../../features/teams/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";

const BLANK_ANALYSIS = { body: "" };

export default function TeamAnalysisFormScreen({ route }) {
  const { teamId } = route.params;
  const { data: team } = useFirestoreQuery(teamSource(teamId));

  return (
    <DraftPage
      id={teamId}
      kind={ANALYSIS_DRAFT}
      title="Analisi della squadra"
      subtitle={team && teamTitleOf(team)}
      blank={BLANK_ANALYSIS}
      Fields={TeamAnalysisFields}
      Preview={TeamAnalysisPreview}
    />
  );
}
