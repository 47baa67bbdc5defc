import { competitionSource } from "../../football/competitions/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { TableRulesForm } from "../../newsroom/competitionDesk/TableRulesForm.js";
import { FormLoader } from "../../newsroom/forms/FormLoader.js";

export default function TableRulesFormScreen({ route }) {
  const query = useFirestoreQuery(competitionSource(route.params.competitionId));
  return (
    <FormLoader title="Regole della classifica" query={query}>
      {(competition, title) => <TableRulesForm title={title} competition={competition} />}
    </FormLoader>
  );
}
