import { ScrollPage } from "../../components/Page.js";
import { QueryState } from "../../components/QueryState.js";
import { clubSource } from "../../football/teams/queries.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { useRefreshScreen } from "../../hooks/useRefreshScreen.js";
import { CopiesProgress } from "../../newsroom/desk/CopiesProgress.js";
import { DELETED, subtitleOf } from "../../newsroom/desk/labels.js";
import { ClubDesk } from "../../newsroom/teamDesk/ClubDesk.js";

export default function ClubDeskScreen({ route }) {
  const query = useLiveQuery(clubSource(route.params.clubId));
  const refresh = useRefreshScreen();
  const club = query.data;

  return (
    <ScrollPage
      title={club?.name ?? "Società"}
      subtitle={club && subtitleOf(club, "Società", club.town)}
      query={query}
      onRefresh={refresh}
    >
      <CopiesProgress />
      <QueryState query={query} missing={DELETED}>
        {() => <ClubDesk club={club} />}
      </QueryState>
    </ScrollPage>
  );
}
