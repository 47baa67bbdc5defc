import { ScrollPage } from "../components/Page.js";
import { Locked } from "../features/billing/Locked.js";
import { Duel } from "../features/compare/Duel.js";
import { usePlayerProfile } from "../features/players/usePlayerProfile.js";
import { useRefreshScreen } from "../hooks/useRefreshScreen.js";
import { joinQueries } from "../lib/joinQueries.js";

export default function CompareScreen({ route, navigation }) {
  const { playerId, otherPlayerId, season } = route.params;
  const first = usePlayerProfile(playerId, null);
  const second = usePlayerProfile(otherPlayerId, null);
  const query = joinQueries([first, second]);
  const refresh = useRefreshScreen();

  function replace(place, pickedId) {
    navigation.setParams(place === 0 ? { playerId: pickedId } : { otherPlayerId: pickedId });
  }

  return (
    <ScrollPage title="Confronto" query={query} onRefresh={refresh}>
      <Locked
        title="Il confronto è per gli abbonati"
        sentence="Due giocatori fianco a fianco, stagione per stagione, con il radar."
      >
        <Duel query={query} firstSeason={season} onReplace={replace} />
      </Locked>
    </ScrollPage>
  );
}
