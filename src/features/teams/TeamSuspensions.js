import { ErrorNotice } from "../../components/Notice.js";
import { SuspensionsCard } from "../../football/discipline/SuspensionsCard.js";
import { useLockedQuery } from "../billing/useLockedQuery.js";

export function TeamSuspensions({ teamId, competitionId }) {
  const { data, error } = useLockedQuery("stats.getSuspensions", {
    competitionId,
    teamIds: [teamId],
  });
  return data ? <SuspensionsCard suspensions={data[teamId]} /> : <ErrorNotice error={error} />;
}
