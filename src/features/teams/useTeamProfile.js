import { keepPreviousData } from "@tanstack/react-query";
import { useLockedQuery } from "../billing/useLockedQuery.js";

/** With a null `competitionId`, the season is that of the team's latest competition. */
export function useTeamProfile(teamId, competitionId) {
  const options = { placeholderData: keepPreviousData };
  return useLockedQuery("stats.getTeamProfile", { teamId, competitionId }, options);
}
