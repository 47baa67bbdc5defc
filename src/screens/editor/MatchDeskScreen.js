import { ScrollPage } from "../../components/Page.js";
import { QueryState } from "../../components/QueryState.js";
import { formatRound } from "../../football/matches/labels.js";
import { useMatch } from "../../football/matches/useMatch.js";
import { DELETED } from "../../newsroom/desk/labels.js";
import { MatchDesk } from "../../newsroom/matchDesk/MatchDesk.js";

export default function MatchDeskScreen({ route }) {
  const query = useMatch(route.params.matchId);
  const subtitle = query.data && `${query.data.competition.name} · ${formatRound(query.data)}`;

  return (
    <ScrollPage title="Gestisci la partita" subtitle={subtitle} query={query}>
      <QueryState query={query} missing={DELETED}>
        {(match) => <MatchDesk match={match} />}
      </QueryState>
    </ScrollPage>
  );
}
