import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { ScrollPage } from "../components/Page.js";
import { QueryState } from "../components/QueryState.js";
import { Segments } from "../components/Segments.js";
import { useLockedQuery } from "../features/billing/useLockedQuery.js";
import { FollowButton } from "../features/follows/FollowButton.js";
import { SquadTab } from "../features/teams/SquadTab.js";
import { TeamHeading } from "../features/teams/TeamHeading.js";
import { TeamProfile } from "../features/teams/TeamProfile.js";
import { useTurnToHeir } from "../football/merged/useTurnToHeir.js";
import { teamSource } from "../football/teams/queries.js";
import { useFirestoreQuery } from "../hooks/useFirestore.js";
import { useRefreshScreen } from "../hooks/useRefreshScreen.js";

const TABS = [
  { value: "summary", label: "Scheda" },
  { value: "matches", label: "Partite" },
  { value: "statistics", label: "Statistiche" },
  { value: "squad", label: "Rosa" },
];

const MISSING = {
  icon: "shield-outline",
  title: "Squadra non trovata",
  sentence: "La redazione potrebbe averla rimossa.",
};

export default function TeamScreen({ route, navigation }) {
  const { teamId, competitionId = null } = route.params;
  const [tab, setTab] = useState("summary");
  const team = useTurnToHeir("teams", useFirestoreQuery(teamSource(teamId)));
  const profile = useLockedQuery(
    "stats.getTeamProfile",
    { teamId, competitionId },
    { placeholderData: keepPreviousData },
  );
  const refresh = useRefreshScreen();
  const Content = tab === "squad" ? SquadTab : TeamProfile;

  return (
    <ScrollPage
      title="Squadra"
      query={team}
      onRefresh={refresh}
      actions={team.data && <FollowButton targetType="team" target={team.data} />}
    >
      <QueryState query={team} missing={MISSING}>
        {(publicTeam) => (
          <>
            <TeamHeading team={publicTeam} />
            <Segments options={TABS} value={tab} onChange={setTab} />
            <Content
              teamId={teamId}
              query={profile}
              tab={tab}
              competitionId={competitionId}
              onChooseCompetition={(id) => navigation.setParams({ competitionId: id })}
            />
          </>
        )}
      </QueryState>
    </ScrollPage>
  );
}
