import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { leaderboardFiltersSchema } from "../../../functions/domain/stats/leaderboard.js";
import { useLockedQuery } from "../billing/useLockedQuery.js";

const DEFAULT_FILTERS = leaderboardFiltersSchema.parse({});

export function useLeaderboard(competitionId) {
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  // The birth years on offer come with each reply, and must not vanish while the next is awaited.
  const options = { placeholderData: keepPreviousData };
  return {
    query: useLockedQuery("stats.getLeaderboard", { competitionId, ...filters }, options),
    filters,
    changeFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
  };
}
