import { unpackScorers } from "../../../functions/domain/standings/publicTable.js";
import { Card } from "../../components/Card.js";
import { QueryList } from "../../components/QueryList.js";
import { scorersSource } from "../../football/competitions/queries.js";
import { CategoryScorersLink } from "../../football/scorers/CategoryScorersLink.js";
import { ScorerRow } from "../../football/scorers/ScorerRow.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";

const NO_SCORERS = {
  icon: "football-outline",
  title: "Ancora nessun marcatore",
  sentence: "I marcatori compaiono qui alla fine di ogni partita.",
};

/** Equal scorers share a position. */
export function ScorersTab({ competition: { id: competitionId, season, teams } }) {
  const query = useLiveQuery(scorersSource(competitionId), { select: unpackScorers });
  const scorers = query.data ?? [];

  function renderScorer({ item: scorer }) {
    // It is missing while a saved competition is older than its scorers.
    const team = teams[scorer.teamId];
    return (
      <ScorerRow
        scorer={scorer}
        position={scorers.findIndex(({ goals }) => goals === scorer.goals) + 1}
        team={team && { id: scorer.teamId, ...team }}
        competitionId={competitionId}
        season={season}
      />
    );
  }

  return (
    <QueryList
      divided
      query={query}
      items={scorers}
      keyExtractor={(scorer) => scorer.playerId}
      header={
        <Card list>
          <CategoryScorersLink season={season} competitionId={competitionId} />
        </Card>
      }
      renderItem={renderScorer}
      empty={NO_SCORERS}
    />
  );
}
