import { hasMinimumMinutes } from "../../../functions/domain/stats/leaderboard.js";
import { QueryList } from "../../components/QueryList.js";
import { QueryPlaceholder } from "../../components/QueryState.js";
import { LeaderboardFilters } from "./LeaderboardFilters.js";
import { LeaderboardRow } from "./LeaderboardRow.js";
import { ListNote } from "./ListNote.js";

const NO_FILTERS = {
  category: null,
  province: null,
  competitionId: null,
  position: null,
  birthYear: null,
  onlyUnderage: false,
};

const RULES = {
  goals: "Contano anche i gol delle partite senza formazione.",
  goalsPer90: "Contano i gol e i minuti delle partite con formazione.",
  averageRating: "La media voto richiede almeno 3 partite con voto.",
  minutes: "Contano le partite con formazione, senza i minuti di recupero.",
};

// Early in a season nobody has the minimum, which is then the first thing to drop.
function wideningOf(filters, changeFilters) {
  if (hasMinimumMinutes(filters.metric) && filters.minimumMinutes > 0) {
    return {
      label: "Togli il minimo di minuti",
      onPress: () => changeFilters({ minimumMinutes: 0 }),
    };
  }
  const isFiltered = Object.entries(NO_FILTERS).some(([name, value]) => filters[name] !== value);
  return isFiltered && { label: "Togli i filtri", onPress: () => changeFilters(NO_FILTERS) };
}

function emptyStateOf(filters, changeFilters) {
  const action = wideningOf(filters, changeFilters);
  return {
    icon: "podium-outline",
    title: action ? "Nessuno con questi filtri" : "Ancora nessuno in classifica",
    sentence: RULES[filters.metric],
    action,
  };
}

/** `leaderboard` comes from `useLeaderboard`, and `ticked` from `useTickedPlayers`. */
export function Leaderboard({ leaderboard: { query, season, filters, changeFilters }, ticked }) {
  const isOfOtherFilters = query.isPlaceholderData;
  return (
    <QueryList
      divided
      query={query}
      items={isOfOtherFilters ? [] : query.data?.rows}
      keyExtractor={(row) => `${row.playerId} ${row.competition.id}`}
      header={
        <LeaderboardFilters
          season={season}
          filters={filters}
          birthYears={query.data?.birthYears}
          onChange={changeFilters}
        />
      }
      renderItem={({ item }) => (
        <LeaderboardRow
          row={item}
          metric={filters.metric}
          isTicked={ticked.has(item)}
          onTick={() => ticked.toggle(item)}
        />
      )}
      empty={isOfOtherFilters ? null : emptyStateOf(filters, changeFilters)}
      footer={
        isOfOtherFilters ? (
          <QueryPlaceholder query={query} />
        ) : (
          <ListNote list={query.data} rule={RULES[filters.metric]} />
        )
      }
    />
  );
}
