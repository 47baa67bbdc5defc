import { clubSource } from "../../football/teams/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { FormLoader } from "../../newsroom/forms/FormLoader.js";
import { ClubForm } from "../../newsroom/teamDesk/ClubForm.js";

export default function ClubFormScreen({ route }) {
  const query = useFirestoreQuery(clubSource(route.params.clubId));
  return (
    <FormLoader title="Modifica la società" query={query}>
      {(club, title) => <ClubForm title={title} club={club} />}
    </FormLoader>
  );
}
