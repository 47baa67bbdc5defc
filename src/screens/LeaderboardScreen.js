import { IconButton } from "../components/Button.js";
import { Page, ScrollArea } from "../components/Page.js";
import { Locked } from "../features/billing/Locked.js";
import { useEntitlement } from "../features/billing/useEntitlement.js";
import { Leaderboard } from "../features/leaderboards/Leaderboard.js";
import { LeaderboardFilters } from "../features/leaderboards/LeaderboardFilters.js";
import { useLeaderboard } from "../features/leaderboards/useLeaderboard.js";
import { competitionSource } from "../football/competitions/queries.js";
import { useFirestoreQuery } from "../hooks/useFirestore.js";

export default function LeaderboardScreen({ route, navigation }) {
  const { competitionId } = route.params;
  const { isSubscribed } = useEntitlement();
  const competition = useFirestoreQuery(competitionSource(competitionId)).data;
  const { query, filters, changeFilters } = useLeaderboard(competitionId);
  const birthYears = query.data?.birthYears;

  return (
    <Page
      title="Classifiche giocatori"
      subtitle={competition && `${competition.name} · ${competition.season}`}
      query={query}
      actions={
        <IconButton
          icon="trophy-outline"
          label="Apri la competizione"
          onPress={() => navigation.navigate("Competition", { competitionId })}
        />
      }
      toolbar={
        isSubscribed && (
          <LeaderboardFilters filters={filters} birthYears={birthYears} onChange={changeFilters} />
        )
      }
    >
      {isSubscribed ? (
        <Leaderboard query={query} filters={filters} changeFilters={changeFilters} />
      ) : (
        <ScrollArea>
          <Locked
            title="Le classifiche sono per gli abbonati"
            sentence="Gol ogni 90 minuti, media voto e minuti giocati, per ruolo e anno di nascita."
          />
        </ScrollArea>
      )}
    </Page>
  );
}
