import { DraftPage } from "../../features/drafts/DraftPage.js";
import { REPORT_DRAFT } from "../../features/drafts/draftKinds.js";
import { scorelineOf } from "../../features/matches/labels.js";
import { matchSource } from "../../features/matches/queries.js";
import { ReportFields, ReportPreview } from "../../features/reports/ReportFields.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";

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
