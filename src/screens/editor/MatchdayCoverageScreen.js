import { isLeagueMatchday } from "../../../functions/domain/competitions/schedule.js";
import { formatMatchday } from "../../football/matches/labels.js";
import { useCall } from "../../hooks/useServer.js";
import { useMatchday } from "../../newsroom/competitionDesk/useMatchday.js";
import { FormLoader } from "../../newsroom/forms/FormLoader.js";
import { CoverageForm } from "../../newsroom/matchDesk/CoverageForm.js";
import { WhoHasWhat } from "../../newsroom/matchDesk/WhoHasWhat.js";

export default function MatchdayCoverageScreen({ route }) {
  const { competitionId, matchday } = route.params;
  const call = useCall();
  const assign = (assignees) =>
    call("newsroom.assignMatchday", { competitionId, matchday, assignees });

  return (
    <FormLoader
      title={
        isLeagueMatchday(matchday) ? `Affida la ${formatMatchday(matchday)}` : "Affida il turno"
      }
      query={useMatchday(competitionId, matchday)}
    >
      {(matches, title) => (
        <CoverageForm
          title={title}
          subtitle={matches[0]?.stage?.round ?? matches[0]?.competition.name}
          matches={matches}
          onAssign={assign}
        >
          <WhoHasWhat matches={matches} />
        </CoverageForm>
      )}
    </FormLoader>
  );
}
