import { isLeagueMatchday } from "../../../functions/domain/competitions/schedule.js";
import { EmptyState } from "../../components/EmptyState.js";
import { ScrollPage } from "../../components/Page.js";
import { formatMatchday } from "../../football/matches/labels.js";
import { useMatchday } from "../../newsroom/competitionDesk/useMatchday.js";
import { FormLoader } from "../../newsroom/forms/FormLoader.js";
import { ResultsForm } from "../../newsroom/results/ResultsForm.js";
import { NextGirone, useNextGirone } from "../../newsroom/weekend/NextGirone.js";

function NoMatches({ title }) {
  return (
    <ScrollPage title={title} closeLabel="Chiudi">
      <EmptyState
        icon="calendar-clear-outline"
        title="Nessuna partita"
        sentence="Nel frattempo sono state eliminate, o spostate in un'altra giornata."
      />
    </ScrollPage>
  );
}

export default function ResultsGridScreen({ route }) {
  const { competitionId, matchday } = route.params;
  const query = useMatchday(competitionId, matchday);
  const next = useNextGirone(route.params, query.data);

  return (
    <FormLoader
      title={isLeagueMatchday(matchday) ? `Risultati, ${formatMatchday(matchday)}` : "Risultati"}
      query={query}
    >
      {(matches, title) =>
        matches.length === 0 ? (
          <NoMatches title={title} />
        ) : (
          <ResultsForm
            title={title}
            subtitle={matches[0].stage?.round ?? matches[0].competition.name}
            matches={matches}
            nextStep={next && <NextGirone girone={next} />}
          />
        )
      }
    </FormLoader>
  );
}
