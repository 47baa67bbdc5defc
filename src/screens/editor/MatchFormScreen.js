import { FormLoader } from "../../features/desk/forms/FormLoader.js";
import { MatchForm } from "../../features/desk/match/MatchForm.js";
import { matchSource } from "../../features/matches/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";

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
