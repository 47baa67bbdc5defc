import { useMatch } from "../../football/matches/useMatch.js";
import { FormLoader } from "../../newsroom/forms/FormLoader.js";
import { AwardForm } from "../../newsroom/matchDesk/AwardForm.js";

export default function AwardFormScreen({ route }) {
  return (
    <FormLoader title="Risultato a tavolino" query={useMatch(route.params.matchId)}>
      {(match, title) => <AwardForm title={title} match={match} />}
    </FormLoader>
  );
}
