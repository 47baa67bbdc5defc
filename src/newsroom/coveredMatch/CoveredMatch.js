import { useEffect } from "react";
import { EmptyState } from "../../components/EmptyState.js";
import { ScrollPage } from "../../components/Page.js";
import { QueryPlaceholder } from "../../components/QueryState.js";
import { useMatch } from "../../football/matches/useMatch.js";
import { useAccount } from "../../hooks/useAccount.js";
import { isFinalAnswer } from "../../lib/errors.js";
import { useOutbox } from "../outbox/useOutbox.js";
import { OutboxProblems } from "./OutboxProblems.js";
import { createRecorder } from "./recorder.js";
import { CoveredMatchContext } from "./useCoveredMatch.js";
import { useKeptMatch } from "./useKeptMatch.js";
import { useOtherPhones } from "./useOtherPhones.js";
import { useRosters } from "./useRosters.js";

function Provider({ state, entries, lastLineups, bans, refresh, children }) {
  const recorder = createRecorder(useOutbox(), state.match.id);
  const { rosters, hasRosters } = useRosters(state.match, entries);
  useOtherPhones(state.match.id, refresh);
  const covered = {
    ...state,
    ...recorder,
    entries,
    lastLineups,
    bans,
    rosters,
    hasRosters,
    refresh,
  };
  return <CoveredMatchContext value={covered}>{children}</CoveredMatchContext>;
}

// The server may never answer at a ground, but the list that led here has the fixture.
function AwaitedMatch({ matchId, query }) {
  const outbox = useOutbox();
  const { data: match } = useMatch(matchId);

  useEffect(() => {
    if (match?.status === "scheduled") outbox.startFromFixture(match);
  }, [outbox, match]);

  return <QueryPlaceholder query={query} />;
}

function whyClosed(query, state, userId) {
  if (isFinalAnswer(query.error)) return query.error.message;
  const hasOtherOwner = state && state.match.ownerId !== userId;
  return hasOtherOwner ? "Diretta ed eventi sono affidati a un altro redattore." : null;
}

/**
 * Gives its children a match that the editor covers, from the phone when there is no signal. Until
 * there is one it shows a page of its own, with the other props, and `whenClosed` on it if the
 * match is someone else's.
 */
export function CoveredMatch({ matchId, whenClosed, children, ...page }) {
  const { userId } = useAccount();
  const { query, state, entries, lastLineups, bans } = useKeptMatch(matchId);
  const reason = whyClosed(query, state, userId);

  if (state && !reason) {
    return (
      <Provider
        state={state}
        entries={entries}
        lastLineups={lastLineups}
        bans={bans}
        refresh={query.refetch}
      >
        {children}
      </Provider>
    );
  }
  return (
    <ScrollPage {...page} onRefresh={query.refetch}>
      <OutboxProblems matchId={matchId} canRepair={false} />
      {reason && whenClosed}
      {reason ? (
        <EmptyState icon="lock-closed-outline" title="Partita non disponibile" sentence={reason} />
      ) : (
        <AwaitedMatch matchId={matchId} query={query} />
      )}
    </ScrollPage>
  );
}
