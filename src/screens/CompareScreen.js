import { useState } from "react";
import { Page, ScrollArea } from "../components/Page.js";
import { Locked } from "../features/billing/Locked.js";
import { Duel } from "../features/compare/Duel.js";
import { PlayerSearchSheet } from "../features/compare/PlayerSearchSheet.js";
import { usePlayerProfile } from "../features/players/usePlayerProfile.js";
import { useRefreshScreen } from "../hooks/useRefreshScreen.js";

export default function CompareScreen({ route, navigation }) {
  const { playerId, otherPlayerId, season } = route.params;
  const [placeToFill, setPlaceToFill] = useState(null);
  const first = usePlayerProfile(playerId, null);
  const second = usePlayerProfile(otherPlayerId, null, { enabled: Boolean(otherPlayerId) });
  const refresh = useRefreshScreen();

  function pick(pickedId) {
    navigation.setParams(placeToFill === 0 ? { playerId: pickedId } : { otherPlayerId: pickedId });
    setPlaceToFill(null);
  }

  return (
    <Page title="Confronto" query={first}>
      <ScrollArea onRefresh={refresh}>
        <Locked
          title="Il confronto è per gli abbonati"
          sentence="Due giocatori fianco a fianco, stagione per stagione, con il radar."
        >
          <Duel
            queries={otherPlayerId ? [first, second] : [first]}
            firstSeason={season}
            onChange={setPlaceToFill}
          />
        </Locked>
      </ScrollArea>
      {placeToFill !== null && (
        <PlayerSearchSheet
          takenId={placeToFill === 0 ? otherPlayerId : playerId}
          onPick={pick}
          onClose={() => setPlaceToFill(null)}
        />
      )}
    </Page>
  );
}
