import { useMatchday } from "../../features/desk/competition/useMatchday.js";
import { FormLoader } from "../../features/desk/forms/FormLoader.js";
import { CoverageForm } from "../../features/desk/match/CoverageForm.js";
import { useDeskMutation } from "../../features/desk/useDeskMutation.js";
import { formatMatchday } from "../../features/matches/labels.js";

export default function MatchdayCoverageScreen({ route }) {
  const { competitionId, matchday } = route.params;
  const assignMatchday = useDeskMutation("assignMatchday");
  const assign = (assignees) => assignMatchday.mutateAsync({ competitionId, matchday, assignees });

  return (
    <FormLoader
      title={`Affida la ${formatMatchday(matchday)}`}
      query={useMatchday(competitionId, matchday)}
    >
      {(matches, title) => (
        <CoverageForm
          title={title}
          subtitle={matches[0]?.competition.name}
          matches={matches}
          onAssign={assign}
        />
      )}
    </FormLoader>
  );
}
