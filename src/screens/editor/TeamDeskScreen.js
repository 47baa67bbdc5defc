import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { useTurnToHeir } from "../../football/merged/useTurnToHeir.js";
import { teamSource } from "../../football/teams/queries.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { DeskPage } from "../../newsroom/desk/DeskPage.js";
import { subtitleOf } from "../../newsroom/desk/labels.js";
import { TeamDesk } from "../../newsroom/teamDesk/TeamDesk.js";

export default function TeamDeskScreen({ route }) {
  const query = useTurnToHeir("teams", useLiveQuery(teamSource(route.params.teamId)));
  const team = query.data;

  return (
    <DeskPage
      title={team?.name ?? "Squadra"}
      subtitle={team && subtitleOf(team, CATEGORY_LABELS[team.category])}
      query={query}
    >
      <TeamDesk team={team} />
    </DeskPage>
  );
}
