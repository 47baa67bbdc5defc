import { teamSource } from "../../football/teams/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { FormLoader } from "../../newsroom/forms/FormLoader.js";
import { NewTeamForm } from "../../newsroom/teamDesk/NewTeamForm.js";
import { TeamForm } from "../../newsroom/teamDesk/TeamForm.js";

export default function TeamFormScreen({ route, navigation }) {
  const { teamId, club } = route.params;
  const isNew = !teamId;
  const query = useFirestoreQuery(teamSource(teamId), { enabled: !isNew });
  const openDesk = ({ id }) => navigation.replace("TeamDesk", { teamId: id });

  if (isNew) return <NewTeamForm title="Nuova squadra" club={club} onSaved={openDesk} />;
  return (
    <FormLoader title="Modifica la squadra" query={query}>
      {(team, title) => <TeamForm title={title} team={team} />}
    </FormLoader>
  );
}
