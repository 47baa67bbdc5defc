import { isLeagueMatchday } from "../../../functions/domain/competitions/schedule.js";
import { formatMatchday } from "../../football/matches/labels.js";
import { useMatchday } from "../../newsroom/competitionDesk/useMatchday.js";
import { FormLoader } from "../../newsroom/forms/FormLoader.js";
import { ResultsForm } from "../../newsroom/results/ResultsForm.js";

export default function ResultsGridScreen({ route }) {
  const { competitionId, matchday } = route.params;
  return (
    <FormLoader
      title={isLeagueMatchday(matchday) ? `Risultati, ${formatMatchday(matchday)}` : "Risultati"}
      query={useMatchday(competitionId, matchday)}
    >
      {(matches, title) => (
        <ResultsForm
          title={title}
          subtitle={matches[0]?.stage?.round ?? matches[0]?.competition.name}
          matches={matches}
        />
      )}
    </FormLoader>
  );
}
