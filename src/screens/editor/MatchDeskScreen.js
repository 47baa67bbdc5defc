import { ScrollPage } from "../../components/Page.js";
import { QueryState } from "../../components/QueryState.js";
import { DELETED } from "../../features/desk/labels.js";
import { MatchDesk } from "../../features/desk/match/MatchDesk.js";
import { formatMatchday } from "../../features/matches/labels.js";
import { useMatch } from "../../features/matches/useMatch.js";

export default function MatchDeskScreen({ route }) {
  const query = useMatch(route.params.matchId);
  const subtitle =
    query.data && `${query.data.competition.name} · ${formatMatchday(query.data.matchday)}`;

  return (
    <ScrollPage title="Gestisci la partita" subtitle={subtitle} query={query}>
      <QueryState query={query} missing={DELETED}>
        {(match) => <MatchDesk match={match} />}
      </QueryState>
    </ScrollPage>
  );
}
