import { isLeagueMatchday } from "../../../functions/domain/competitions/schedule.js";
import { formatMatchday } from "../../football/matches/labels.js";
import { useMatchday } from "../../newsroom/competitionDesk/useMatchday.js";
import { FormLoader } from "../../newsroom/forms/FormLoader.js";
import { ResultsForm } from "../../newsroom/results/ResultsForm.js";
import { NextGirone, useNextGirone } from "../../newsroom/weekend/NextGirone.js";

export default function ResultsGridScreen({ route }) {
  const { competitionId, matchday } = route.params;
  const query = useMatchday(competitionId, matchday);
  const next = useNextGirone(route.params, query.data);

  return (
    <FormLoader
      title={isLeagueMatchday(matchday) ? `Risultati, ${formatMatchday(matchday)}` : "Risultati"}
      query={query}
    >
      {(matches, title) => (
        <ResultsForm
          title={title}
          subtitle={matches[0]?.stage?.round ?? matches[0]?.competition.name}
          matches={matches}
          nextStep={next && <NextGirone girone={next} />}
        />
      )}
    </FormLoader>
  );
}
