import { UpdateForm } from "../../newsroom/console/UpdateForm.js";
import { CoveredMatch } from "../../newsroom/coveredMatch/CoveredMatch.js";

export default function UpdateFormScreen({ route }) {
  const { matchId, updateId } = route.params;
  const title = updateId ? "Correggi il testo" : "Aggiornamento";
  return (
    <CoveredMatch matchId={matchId} title={title} closeLabel="Annulla">
      <UpdateForm title={title} updateId={updateId} />
    </CoveredMatch>
  );
}
