import { QueryList } from "../../components/QueryList.js";
import { ScorerRow } from "../../football/scorers/ScorerRow.js";
import { useServerQuery } from "../../hooks/useServer.js";
import { ListNote } from "./ListNote.js";

const NO_SCORERS = {
  icon: "football-outline",
  title: "Ancora nessun marcatore",
  sentence: "Compaiono qui pochi minuti dopo la fine di ogni partita.",
};

export function CategoryScorers({ season, category }) {
  const query = useServerQuery("stats.getCategoryScorers", { season, category });
  return (
    <QueryList
      divided
      query={query}
      items={query.data?.rows}
      keyExtractor={(scorer) => scorer.playerId}
      renderItem={({ item }) => (
        <ScorerRow
          scorer={item}
          position={item.rank}
          team={item.team}
          competitionId={item.competition.id}
          gironeName={item.competition.name}
          season={season}
        />
      )}
      empty={NO_SCORERS}
      footer={<ListNote list={query.data} rule="Coppe e play-off sono esclusi." />}
    />
  );
}
