import { Card } from "../components/Card.js";
import { Page, ScrollPage } from "../components/Page.js";
import { Locked } from "../features/billing/Locked.js";
import { useEntitlement } from "../features/billing/useEntitlement.js";
import { CompareBar, useTickedPlayers } from "../features/leaderboards/CompareBar.js";
import { Leaderboard } from "../features/leaderboards/Leaderboard.js";
import { MetricTabs } from "../features/leaderboards/LeaderboardFilters.js";
import { useLeaderboard } from "../features/leaderboards/useLeaderboard.js";
import { SeasonPicker } from "../football/players/SeasonPicker.js";
import { CategoryScorersLink } from "../football/scorers/CategoryScorersLink.js";

export default function LeaderboardScreen({ route }) {
  const { isSubscribed } = useEntitlement();
  const leaderboard = useLeaderboard(route.params);
  const ticked = useTickedPlayers();
  const { query, filters, changeFilters, seasons, season, changeSeason } = leaderboard;

  if (!isSubscribed) {
    return (
      <ScrollPage title="I migliori della regione">
        <Locked
          title="«I migliori» è per gli abbonati"
          sentence="Gol, media voto e minuti in tutti i gironi, per annata, ruolo e provincia. E chi gioca sotto età."
          freeAlternative={
            <Card list>
              <CategoryScorersLink season={season} category={filters.category} />
            </Card>
          }
        />
      </ScrollPage>
    );
  }
  return (
    <Page
      title="I migliori"
      subtitle="Spuntane due per confrontarli"
      query={query}
      actions={<SeasonPicker seasons={seasons} season={season} onChange={changeSeason} />}
      toolbar={
        <MetricTabs value={filters.metric} onChange={(metric) => changeFilters({ metric })} />
      }
      footer={ticked.players.length > 0 && <CompareBar ticked={ticked} season={season} />}
    >
      <Leaderboard leaderboard={leaderboard} ticked={ticked} />
    </Page>
  );
}
