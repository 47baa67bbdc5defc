import { clubSource } from "../../football/teams/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { FormLoader } from "../../newsroom/forms/FormLoader.js";
import { NewNameForm } from "../../newsroom/teamDesk/NewNameForm.js";

export default function NewNameFormScreen({ route }) {
  const query = useFirestoreQuery(clubSource(route.params.clubId));
  return (
    <FormLoader title="Nuovo nome" query={query}>
      {(club, title) => <NewNameForm title={title} club={club} />}
    </FormLoader>
  );
}
