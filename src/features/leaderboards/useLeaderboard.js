import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { leaderboardFiltersSchema } from "../../../functions/domain/stats/leaderboard.js";
import { useSeasonChoice } from "../../football/competitions/useSeasonChoice.js";
import { useLockedQuery } from "../billing/useLockedQuery.js";

/** It starts on a `season`, a `category` and a `competitionId`, each of which may be left out. */
export function useLeaderboard({ season: firstSeason, category, competitionId } = {}) {
  const { seasons, season, chooseSeason } = useSeasonChoice(firstSeason);
  const [filters, setFilters] = useState(() =>
    leaderboardFiltersSchema.parse({ metric: "goals", category, competitionId }),
  );
  const changeFilters = (changes) => setFilters((current) => ({ ...current, ...changes }));
  // The birth years on offer come with each reply, and must not vanish while the next is awaited.
  const options = { placeholderData: keepPreviousData };
  const query = useLockedQuery("stats.getLeaderboard", { season, ...filters }, options);

  function changeSeason(chosen) {
    chooseSeason(chosen);
    changeFilters({ competitionId: null });
  }

  return { query, filters, changeFilters, seasons, season, changeSeason };
}
