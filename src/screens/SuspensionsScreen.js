import { ScrollPage } from "../components/Page.js";
import { QueryState } from "../components/QueryState.js";
import { Locked } from "../features/billing/Locked.js";
import { useLockedQuery } from "../features/billing/useLockedQuery.js";
import { tableSource } from "../football/competitions/queries.js";
import { CompetitionSuspensions } from "../football/discipline/CompetitionSuspensions.js";
import { SUSPENSIONS_TITLE } from "../football/discipline/labels.js";
import { useFirestoreQuery } from "../hooks/useFirestore.js";
import { useRefreshScreen } from "../hooks/useRefreshScreen.js";

const MISSING = {
  icon: "trophy-outline",
  title: "Competizione non trovata",
  sentence: "Potrebbe essere stata eliminata dalla redazione.",
};

export default function SuspensionsScreen({ route }) {
  const { competitionId } = route.params;
  const table = useFirestoreQuery(tableSource(competitionId));
  const query = useLockedQuery("stats.getSuspensions", { competitionId });
  const refresh = useRefreshScreen();

  return (
    <ScrollPage
      title={SUSPENSIONS_TITLE}
      subtitle={table.data && `${table.data.name} · ${table.data.season}`}
      query={query}
      onRefresh={refresh}
    >
      <Locked
        title="Le squalifiche sono per gli abbonati"
        sentence="Chi salta la prossima partita e chi è a un cartellino dalla squalifica, squadra per squadra."
      >
        <QueryState query={table} missing={MISSING}>
          {(competition) => (
            <QueryState query={query}>
              {(byTeam) => <CompetitionSuspensions competition={competition} byTeam={byTeam} />}
            </QueryState>
          )}
        </QueryState>
      </Locked>
    </ScrollPage>
  );
}
