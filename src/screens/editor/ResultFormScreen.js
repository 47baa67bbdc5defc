import { FormLoader } from "../../features/desk/forms/FormLoader.js";
import { ResultsForm } from "../../features/desk/results/ResultsForm.js";
import { matchTitleOf } from "../../features/matches/labels.js";
import { useMatch } from "../../features/matches/useMatch.js";

export default function ResultFormScreen({ route }) {
  return (
    <FormLoader title="Risultato" query={useMatch(route.params.matchId)}>
      {(match, title) => (
        <ResultsForm title={title} subtitle={matchTitleOf(match)} matches={[match]} />
      )}
    </FormLoader>
  );
}
