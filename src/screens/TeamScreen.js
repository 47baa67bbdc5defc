import { useState } from "react";
import { ScrollPage } from "../components/Page.js";
import { QueryState } from "../components/QueryState.js";
import { Segments } from "../components/Segments.js";
import { FollowButton } from "../features/follows/FollowButton.js";
import { SquadTab } from "../features/teams/SquadTab.js";
import { TeamHeading } from "../features/teams/TeamHeading.js";
import { TeamProfile } from "../features/teams/TeamProfile.js";
import { TeamSuspensions } from "../features/teams/TeamSuspensions.js";
import { useTeamProfile } from "../features/teams/useTeamProfile.js";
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
  const profile = useTeamProfile(teamId, competitionId);
  const refresh = useRefreshScreen();
  const chooseCompetition = (id) => navigation.setParams({ competitionId: id });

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
            {tab === "squad" && profile.data?.competition && (
              <TeamSuspensions teamId={teamId} competitionId={profile.data.competition.id} />
            )}
            {tab === "squad" ? (
              <SquadTab teamId={teamId} profile={profile} onChooseCompetition={chooseCompetition} />
            ) : (
              <TeamProfile
                teamId={teamId}
                query={profile}
                tab={tab}
                competitionId={competitionId}
                onChooseCompetition={chooseCompetition}
              />
            )}
          </>
        )}
      </QueryState>
    </ScrollPage>
  );
}
