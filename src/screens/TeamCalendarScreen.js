import { ScrollPage } from "../components/Page.js";
import { QueryState } from "../components/QueryState.js";
import { TeamCalendar } from "../features/calendar/TeamCalendar.js";
import { useTurnToHeir } from "../football/merged/useTurnToHeir.js";
import { teamSource } from "../football/teams/queries.js";
import { useFirestoreQuery } from "../hooks/useFirestore.js";

const MISSING = {
  icon: "shield-outline",
  title: "Squadra non trovata",
  sentence: "La redazione potrebbe averla rimossa.",
};

export default function TeamCalendarScreen({ route }) {
  const team = useTurnToHeir("teams", useFirestoreQuery(teamSource(route.params.teamId)));
  if (team.data) return <TeamCalendar team={team.data} />;

  return (
    <ScrollPage title="Calendario" query={team}>
      <QueryState query={team} missing={MISSING} />
    </ScrollPage>
  );
}
