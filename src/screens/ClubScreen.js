import { ScrollPage } from "../components/Page.js";
import { QueryState } from "../components/QueryState.js";
import { ClubHeading } from "../features/clubs/ClubHeading.js";
import { ClubTabs } from "../features/clubs/ClubTabs.js";
import { clubSource } from "../football/teams/queries.js";
import { useClubTeams } from "../football/teams/useClubTeams.js";
import { useFirestoreQuery } from "../hooks/useFirestore.js";
import { useRefreshScreen } from "../hooks/useRefreshScreen.js";

const MISSING = {
  icon: "shield-outline",
  title: "Società non trovata",
  sentence: "La redazione potrebbe averla rimossa.",
};

export default function ClubScreen({ route }) {
  const { clubId } = route.params;
  const club = useFirestoreQuery(clubSource(clubId));
  const teams = useClubTeams(clubId);
  const refresh = useRefreshScreen();

  return (
    <ScrollPage title="Società" query={club} onRefresh={refresh}>
      <QueryState query={club} missing={MISSING}>
        {() => (
          <>
            <ClubHeading club={club.data} />
            <QueryState query={teams}>
              {() => <ClubTabs club={club.data} teams={teams.data} />}
            </QueryState>
          </>
        )}
      </QueryState>
    </ScrollPage>
  );
}
