import { performancesOf } from "../../../functions/domain/match/rating.js";
import { EmptyState } from "../../components/EmptyState.js";
import { ScrollPage } from "../../components/Page.js";
import { QueryPlaceholder } from "../../components/QueryState.js";
import { scorelineOf } from "../../football/matches/labels.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useKeptMatch } from "../../newsroom/coveredMatch/useKeptMatch.js";
import { RatingsForm } from "../../newsroom/ratings/RatingsForm.js";
import { useKeptRatings } from "../../newsroom/ratings/useKeptRatings.js";

function NobodyToRate({ match, navigation }) {
  const { userId } = useAccount();
  if (match.status !== "finished") {
    return (
      <EmptyState
        icon="time-outline"
        title="Partita non terminata"
        sentence="I voti si danno dopo il fischio finale."
      />
    );
  }
  const openLineup = () => navigation.navigate("Lineup", { matchId: match.id });
  return (
    <EmptyState
      icon="people-outline"
      title="Mancano le distinte"
      sentence="Può avere un voto solo chi è sceso in campo."
      action={match.ownerId === userId && { label: "Compila le distinte", onPress: openLineup }}
    />
  );
}

export default function RatingsFormScreen({ navigation, route }) {
  const { matchId } = route.params;
  const { query, state } = useKeptMatch(matchId);
  const kept = useKeptRatings(matchId);
  const isRead = state !== null && kept.isRead;
  const stored = isRead ? performancesOf(state) : [];
  const page = {
    title: "Pagelle",
    subtitle: state && scorelineOf(state.match),
    closeLabel: "Chiudi",
  };

  if (stored.length === 0) {
    return (
      <ScrollPage {...page}>
        {isRead ? (
          <NobodyToRate match={state.match} navigation={navigation} />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </ScrollPage>
    );
  }
  return (
    <RatingsForm
      match={state.match}
      stored={stored}
      kept={kept}
      onRefused={() => query.refetch()}
      {...page}
    />
  );
}
