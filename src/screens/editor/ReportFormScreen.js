import { scorelineOf } from "../../football/matches/labels.js";
import { matchSource } from "../../football/matches/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { REPORT_DRAFT } from "../../newsroom/drafts/draftKinds.js";
import { DraftPage } from "../../newsroom/drafts/DraftPage.js";
import { ReportFields, ReportPreview } from "../../newsroom/writing/ReportFields.js";

const BLANK_REPORT = { title: "", body: "", analysis: null };

export default function ReportFormScreen({ route }) {
  const { matchId } = route.params;
  const { data: match } = useFirestoreQuery(matchSource(matchId));

  return (
    <DraftPage
      id={matchId}
      kind={REPORT_DRAFT}
      title="Cronaca"
      subtitle={match && scorelineOf(match)}
      blank={BLANK_REPORT}
      Fields={ReportFields}
      Preview={ReportPreview}
    />
  );
}
