import { Page, ScrollArea } from "../components/Page.js";
import { Locked } from "../features/billing/Locked.js";
import { Duel } from "../features/compare/Duel.js";
import { usePlayerProfile } from "../features/players/usePlayerProfile.js";
import { useRefreshScreen } from "../hooks/useRefreshScreen.js";

export default function CompareScreen({ route, navigation }) {
  const { playerId, otherPlayerId, season } = route.params;
  const first = usePlayerProfile(playerId, null);
  const second = usePlayerProfile(otherPlayerId, null);
  const refresh = useRefreshScreen();

  function replace(place, pickedId) {
    navigation.setParams(place === 0 ? { playerId: pickedId } : { otherPlayerId: pickedId });
  }

  return (
    <Page title="Confronto" query={first}>
      <ScrollArea onRefresh={refresh}>
        <Locked
          title="Il confronto è per gli abbonati"
          sentence="Due giocatori fianco a fianco, stagione per stagione, con il radar."
        >
          <Duel queries={[first, second]} firstSeason={season} onReplace={replace} />
        </Locked>
      </ScrollArea>
    </Page>
  );
}
