import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { ScrollPage } from "../../components/Page.js";
import { QueryState } from "../../components/QueryState.js";
import { DELETED, subtitleOf } from "../../features/desk/labels.js";
import { TeamDesk } from "../../features/desk/team/TeamDesk.js";
import { teamSource } from "../../features/teams/queries.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { useRefreshScreen } from "../../hooks/useRefreshScreen.js";

export default function TeamDeskScreen({ route }) {
  const query = useLiveQuery(teamSource(route.params.teamId));
  const refresh = useRefreshScreen();
  const team = query.data;

  return (
    <ScrollPage
      title={team?.name ?? "Squadra"}
      subtitle={team && subtitleOf(team, CATEGORY_LABELS[team.category])}
      query={query}
      onRefresh={refresh}
    >
      <QueryState query={query} missing={DELETED}>
        {() => <TeamDesk team={team} />}
      </QueryState>
    </ScrollPage>
  );
}
