import { ScrollArea } from "../../components/Page.js";
import { QueryList } from "../../components/QueryList.js";
import { QueryPlaceholder } from "../../components/QueryState.js";
import { Text } from "../../components/Text.js";
import { LeaderboardRow } from "./LeaderboardRow.js";

const NO_FILTERS = { position: null, birthYear: null, minimumMinutes: 0 };

const RULES = {
  goalsPer90: "Contano i gol e i minuti delle partite con formazione.",
  averageRating: "La media voto richiede almeno 3 partite con voto.",
  minutes: "Contano le partite con formazione, senza i minuti di recupero.",
};

function emptyStateOf(filters, changeFilters) {
  const isFiltered = Object.entries(NO_FILTERS).some(([name, value]) => filters[name] !== value);
  const clear = { label: "Togli i filtri", onPress: () => changeFilters(NO_FILTERS) };
  return {
    icon: "podium-outline",
    title: isFiltered ? "Nessuno con questi filtri" : "Ancora nessuno in classifica",
    sentence: RULES[filters.metric],
    action: isFiltered && clear,
  };
}

function footnoteOf({ rows, qualifiedCount }, metric) {
  const isCut = qualifiedCount > rows.length;
  return isCut ? `I primi ${rows.length} su ${qualifiedCount}. ${RULES[metric]}` : RULES[metric];
}

export function Leaderboard({ query, filters, changeFilters }) {
  if (query.data === undefined || query.isPlaceholderData) {
    return (
      <ScrollArea>
        <QueryPlaceholder query={query} />
      </ScrollArea>
    );
  }

  const { rows, competition } = query.data;
  return (
    <QueryList
      divided
      query={query}
      items={rows}
      keyExtractor={(row) => row.playerId}
      renderItem={({ item }) => (
        <LeaderboardRow row={item} metric={filters.metric} competition={competition} />
      )}
      empty={emptyStateOf(filters, changeFilters)}
      footer={
        rows.length > 0 && <Text variant="meta">{footnoteOf(query.data, filters.metric)}</Text>
      }
    />
  );
}
