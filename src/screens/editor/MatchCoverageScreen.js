import { matchTitleOf } from "../../football/matches/labels.js";
import { useMatch } from "../../football/matches/useMatch.js";
import { useCall } from "../../hooks/useServer.js";
import { FormLoader } from "../../newsroom/forms/FormLoader.js";
import { CoverageForm } from "../../newsroom/matchDesk/CoverageForm.js";

export default function MatchCoverageScreen({ route }) {
  const { matchId } = route.params;
  const call = useCall();
  const assign = (assignees) => call("newsroom.assignMatch", { matchId, assignees });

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
