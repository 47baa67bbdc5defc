import { FormLoader } from "../../features/desk/forms/FormLoader.js";
import { AwardForm } from "../../features/desk/match/AwardForm.js";
import { useMatch } from "../../features/matches/useMatch.js";

export default function AwardFormScreen({ route }) {
  return (
    <FormLoader title="Risultato a tavolino" query={useMatch(route.params.matchId)}>
      {(match, title) => <AwardForm title={title} match={match} />}
    </FormLoader>
  );
}
