import { FormLoader } from "../../features/desk/forms/FormLoader.js";
import { CoverageForm } from "../../features/desk/match/CoverageForm.js";
import { useDeskMutation } from "../../features/desk/useDeskMutation.js";
import { matchTitleOf } from "../../features/matches/labels.js";
import { useMatch } from "../../features/matches/useMatch.js";

export default function MatchCoverageScreen({ route }) {
  const { matchId } = route.params;
  const assignMatch = useDeskMutation("assignMatch");
  const assign = (assignees) => assignMatch.mutateAsync({ matchId, assignees });

  return (
    <FormLoader title="Affida la partita" query={useMatch(matchId)}>
      {(match, title) => (
        <CoverageForm
          title={title}
          subtitle={matchTitleOf(match)}
          matches={[match]}
          onAssign={assign}
        />
      )}
    </FormLoader>
  );
}
