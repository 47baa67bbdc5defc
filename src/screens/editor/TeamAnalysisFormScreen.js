import { teamTitleOf } from "../../football/pickers/labels.js";
import { teamSource } from "../../football/teams/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { ANALYSIS_DRAFT } from "../../newsroom/drafts/draftKinds.js";
import { DraftPage } from "../../newsroom/drafts/DraftPage.js";
import { TeamAnalysisFields, TeamAnalysisPreview } from "../../newsroom/writing/TeamAnalysis.js";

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
