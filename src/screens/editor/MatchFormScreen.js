import { matchSource } from "../../football/matches/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { FormLoader } from "../../newsroom/forms/FormLoader.js";
import { MatchForm } from "../../newsroom/matchDesk/MatchForm.js";

export default function MatchFormScreen({ route }) {
  const { matchId, preset } = route.params;
  const query = useFirestoreQuery(matchSource(matchId), { enabled: Boolean(matchId) });

  return (
    <FormLoader
      title={matchId ? "Modifica la partita" : "Nuova partita"}
      query={query}
      isNew={!matchId}
    >
      {(match, title) => <MatchForm title={title} match={match} preset={preset} />}
    </FormLoader>
  );
}
