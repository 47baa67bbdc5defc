import { clubSource } from "../../football/teams/queries.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { DeskPage } from "../../newsroom/desk/DeskPage.js";
import { subtitleOf } from "../../newsroom/desk/labels.js";
import { ClubDesk } from "../../newsroom/teamDesk/ClubDesk.js";

export default function ClubDeskScreen({ route }) {
  const query = useLiveQuery(clubSource(route.params.clubId));
  const club = query.data;

  return (
    <DeskPage
      title={club?.name ?? "Società"}
      subtitle={club && subtitleOf(club, "Società", club.town)}
      query={query}
    >
      <ClubDesk club={club} />
    </DeskPage>
  );
}
