import { competitionSource } from "../../features/competitions/queries.js";
import { TableRulesForm } from "../../features/desk/competition/TableRulesForm.js";
import { FormLoader } from "../../features/desk/forms/FormLoader.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";

export default function TableRulesFormScreen({ route }) {
  const query = useFirestoreQuery(competitionSource(route.params.competitionId));
  return (
    <FormLoader title="Regole della classifica" query={query}>
      {(competition, title) => <TableRulesForm title={title} competition={competition} />}
    </FormLoader>
  );
}
