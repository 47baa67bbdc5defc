import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { ScrollPage } from "../components/Page.js";
import { QueryState } from "../components/QueryState.js";
import { Segments } from "../components/Segments.js";
import { FollowButton } from "../features/follows/FollowButton.js";
import { MentionsTab } from "../features/players/MentionsTab.js";
import { PlayerHeading } from "../features/players/PlayerHeading.js";
import { PlayerProfile } from "../features/players/PlayerProfile.js";
import { usePlayerProfile } from "../features/players/usePlayerProfile.js";
import { useTurnToHeir } from "../football/merged/useTurnToHeir.js";
import { playerSource } from "../football/players/queries.js";
import { useFirestoreQuery } from "../hooks/useFirestore.js";
import { useRefreshScreen } from "../hooks/useRefreshScreen.js";

const TABS = [
  { value: "season", label: "Scheda" },
  { value: "matches", label: "Partite" },
  { value: "career", label: "Carriera" },
  { value: "mentions", label: "Articoli" },
];

const MISSING = {
  icon: "person-outline",
  title: "Giocatore non trovato",
  sentence: "La redazione potrebbe averlo rimosso.",
};

export default function PlayerScreen({ route, navigation }) {
  const { playerId, season = null } = route.params;
  const [tab, setTab] = useState("season");
  const player = useTurnToHeir(
    "players",
    useFirestoreQuery(playerSource(playerId), { staleTime: 0 }),
  );
  const profile = usePlayerProfile(playerId, season, { placeholderData: keepPreviousData });
  const refresh = useRefreshScreen();

  return (
    <ScrollPage
      title="Giocatore"
      query={player}
      onRefresh={refresh}
      actions={player.data && <FollowButton targetType="player" target={player.data} />}
    >
      <QueryState query={player} missing={MISSING}>
        {(publicPlayer) => (
          <>
            <PlayerHeading player={publicPlayer} biography={profile.data?.player} />
            <Segments options={TABS} value={tab} onChange={setTab} />
            {tab === "mentions" ? (
              <MentionsTab playerId={playerId} />
            ) : (
              <PlayerProfile
                query={profile}
                tab={tab}
                season={season}
                onChooseSeason={(chosen) => navigation.setParams({ season: chosen })}
              />
            )}
          </>
        )}
      </QueryState>
    </ScrollPage>
  );
}
