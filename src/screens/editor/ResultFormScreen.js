import { matchTitleOf } from "../../football/matches/labels.js";
import { useMatch } from "../../football/matches/useMatch.js";
import { FormLoader } from "../../newsroom/forms/FormLoader.js";
import { ResultsForm } from "../../newsroom/results/ResultsForm.js";

export default function ResultFormScreen({ route }) {
  return (
    <FormLoader title="Risultato" query={useMatch(route.params.matchId)}>
      {(match, title) => (
        <ResultsForm title={title} subtitle={matchTitleOf(match)} matches={[match]} />
      )}
    </FormLoader>
  );
}
