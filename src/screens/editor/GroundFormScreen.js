import { groundSource } from "../../football/teams/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { FormLoader } from "../../newsroom/forms/FormLoader.js";
import { GroundForm } from "../../newsroom/teamDesk/GroundForm.js";

export default function GroundFormScreen({ route }) {
  const { groundId } = route.params;
  const isNew = !groundId;
  const query = useFirestoreQuery(groundSource(groundId), { enabled: !isNew });

  return (
    <FormLoader title={isNew ? "Nuovo campo" : "Modifica il campo"} query={query} isNew={isNew}>
      {(ground, title) => <GroundForm title={title} ground={ground} />}
    </FormLoader>
  );
}
