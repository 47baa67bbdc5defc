import { Button } from "../../components/Button.js";
import { ScrollPage } from "../../components/Page.js";
import { QueryState } from "../../components/QueryState.js";
import { competitionSource } from "../../football/competitions/queries.js";
import { SUSPENSIONS_TITLE } from "../../football/discipline/labels.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { useServerQuery } from "../../hooks/useServer.js";
import { DELETED } from "../../newsroom/desk/labels.js";
import { SanctionsList } from "../../newsroom/sanctions/SanctionsList.js";

function lastDaysOf({ teams }) {
  return Object.fromEntries(Object.entries(teams).map(([id, team]) => [id, team.lastPlayedDay]));
}

export default function SanctionsScreen({ route, navigation }) {
  const { competitionId } = route.params;
  const competitionQuery = useFirestoreQuery(competitionSource(competitionId));
  const query = useServerQuery("newsroom.listSanctions", { competitionId });
  const openForm = (params) => navigation.navigate("SanctionForm", { competitionId, ...params });

  const footer = query.data && (
    <Button
      icon="add"
      label="Nuovo provvedimento"
      onPress={() => openForm({ lastDays: lastDaysOf(query.data) })}
    />
  );
  return (
    <ScrollPage
      title={SUSPENSIONS_TITLE}
      subtitle={competitionQuery.data?.name}
      query={query}
      footer={footer}
    >
      <QueryState query={competitionQuery} missing={DELETED}>
        {(competition) => (
          <QueryState query={query}>
            {(sanctions) => (
              <SanctionsList competition={competition} sanctions={sanctions} onOpen={openForm} />
            )}
          </QueryState>
        )}
      </QueryState>
    </ScrollPage>
  );
}
