import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { ScrollPage } from "../../components/Page.js";
import { QueryState } from "../../components/QueryState.js";
import { useTurnToHeir } from "../../football/merged/useTurnToHeir.js";
import { teamSource } from "../../football/teams/queries.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { useRefreshScreen } from "../../hooks/useRefreshScreen.js";
import { CopiesProgress } from "../../newsroom/desk/CopiesProgress.js";
import { DELETED, subtitleOf } from "../../newsroom/desk/labels.js";
import { TeamDesk } from "../../newsroom/teamDesk/TeamDesk.js";

export default function TeamDeskScreen({ route }) {
  const query = useTurnToHeir("teams", useLiveQuery(teamSource(route.params.teamId)));
  const refresh = useRefreshScreen();
  const team = query.data;

  return (
    <ScrollPage
      title={team?.name ?? "Squadra"}
      subtitle={team && subtitleOf(team, CATEGORY_LABELS[team.category])}
      query={query}
      onRefresh={refresh}
    >
      <CopiesProgress />
      <QueryState query={query} missing={DELETED}>
        {() => <TeamDesk team={team} />}
      </QueryState>
    </ScrollPage>
  );
}
