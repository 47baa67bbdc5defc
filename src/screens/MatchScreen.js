import { IconButton } from "../components/Button.js";
import { Page, ScrollPage } from "../components/Page.js";
import { QueryState } from "../components/QueryState.js";
import { ShareButton } from "../components/sharing/ShareButton.js";
import { MatchPoster } from "../features/matches/MatchPoster.js";
import { MatchTabs } from "../features/matches/MatchTabs.js";
import { formatKickoff, formatRound, shareTextOf } from "../football/matches/labels.js";
import { useConnectionCheck } from "../football/matches/useConnectionCheck.js";
import { useMatch } from "../football/matches/useMatch.js";
import { useAccount } from "../hooks/useAccount.js";
import { useToday } from "../hooks/useNow.js";

const MISSING = {
  icon: "football-outline",
  title: "Partita non trovata",
  sentence: "Potrebbe essere stata tolta dal calendario.",
};

export default function MatchScreen({ navigation, route }) {
  const { matchId, tab = "timeline" } = route.params;
  const { userId, isEditor } = useAccount();
  const today = useToday();
  const query = useMatch(matchId);
  const match = query.data;
  const connectionError = useConnectionCheck(match ? [match] : []);

  if (!match) {
    return (
      <ScrollPage title="Partita" query={query}>
        <QueryState query={query} missing={MISSING} />
      </ScrollPage>
    );
  }

  const openDesk = () => navigation.navigate("MatchDesk", { matchId });
  const actions = (
    <>
      {isEditor && match.editorIds.includes(userId) && (
        <IconButton icon="create-outline" label="Gestisci la partita" onPress={openDesk} />
      )}
      <ShareButton
        text={shareTextOf(match)}
        path={`partita/${matchId}`}
        renderPoster={(format) => <MatchPoster match={match} format={format} />}
      />
    </>
  );
  const round = formatRound(match);

  return (
    <Page
      title={match.isRecovery ? `Recupero ${round}` : round}
      subtitle={formatKickoff(match, today)}
      actions={actions}
      query={{ ...query, error: query.error ?? connectionError }}
    >
      <MatchTabs
        key={matchId}
        match={match}
        tab={tab}
        onChange={(chosen) => navigation.setParams({ tab: chosen })}
      />
    </Page>
  );
}
