import { useMatchday } from "../../features/desk/competition/useMatchday.js";
import { FormLoader } from "../../features/desk/forms/FormLoader.js";
import { ResultsForm } from "../../features/desk/results/ResultsForm.js";
import { formatMatchday } from "../../features/matches/labels.js";

export default function ResultsGridScreen({ route }) {
  const { competitionId, matchday } = route.params;
  return (
    <FormLoader
      title={`Risultati, ${formatMatchday(matchday)}`}
      query={useMatchday(competitionId, matchday)}
    >
      {(matches, title) => (
        <ResultsForm title={title} subtitle={matches[0]?.competition.name} matches={matches} />
      )}
    </FormLoader>
  );
}
