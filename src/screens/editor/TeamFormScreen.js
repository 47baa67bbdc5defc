import { teamSource } from "../../football/teams/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { FormLoader } from "../../newsroom/forms/FormLoader.js";
import { TeamForm } from "../../newsroom/teamDesk/TeamForm.js";

export default function TeamFormScreen({ route, navigation }) {
  const { teamId } = route.params;
  const isNew = !teamId;
  const query = useFirestoreQuery(teamSource(teamId), { enabled: !isNew });
  const openDesk = ({ id }) => navigation.replace("TeamDesk", { teamId: id });

  return (
    <FormLoader title={isNew ? "Nuova squadra" : "Modifica la squadra"} query={query} isNew={isNew}>
      {(team, title) => (
        <TeamForm title={title} team={team} onSaved={isNew ? openDesk : undefined} />
      )}
    </FormLoader>
  );
}
