import { EmptyState } from "../../components/EmptyState.js";
import { ScrollPage } from "../../components/Page.js";
import { QueryPlaceholder } from "../../components/QueryState.js";
import { useAccount } from "../../hooks/useAccount.js";
import { withWaitingEntries } from "../outbox/entries.js";
import { isFinalAnswer } from "../outbox/outbox.js";
import { matchStateIn } from "../outbox/outboxStore.js";
import { useOutbox, useOutboxSnapshot } from "../outbox/useOutbox.js";
import { OutboxTroubles } from "./OutboxTroubles.js";
import { createRecorder, entriesOfMatch } from "./recorder.js";
import { CoveredMatchContext } from "./useCoveredMatch.js";
import { useMatchSheet } from "./useMatchSheet.js";
import { useRosters } from "./useRosters.js";

function Provider({ serverState, entries, refresh, children }) {
  const recorder = createRecorder(useOutbox(), serverState.match.id);
  const rosters = useRosters(serverState.match, entries);
  const covered = {
    ...withWaitingEntries(serverState, entries),
    ...recorder,
    entries,
    rosters,
    refresh,
  };
  return <CoveredMatchContext value={covered}>{children}</CoveredMatchContext>;
}

function whyClosed(query, serverState, userId) {
  if (isFinalAnswer(query.error)) return query.error.message;
  const hasOtherOwner = serverState && serverState.match.ownerId !== userId;
  return hasOtherOwner ? "Diretta ed eventi sono affidati a un altro redattore." : null;
}

/**
 * Gives its children a match that the editor covers, from the phone when there is no signal. Until
 * there is one it shows a page of its own, with the other props.
 */
export function CoveredMatch({ matchId, children, ...page }) {
  const { userId } = useAccount();
  const snapshot = useOutboxSnapshot();
  const serverState = matchStateIn(snapshot, matchId);
  const entries = entriesOfMatch(snapshot, matchId);
  // A match that the phone has let go of is read again, however recent its query is.
  const query = useMatchSheet(matchId, serverState ? {} : { staleTime: 0 });
  const reason = whyClosed(query, serverState, userId);

  if (serverState && !reason) {
    return (
      <Provider serverState={serverState} entries={entries} refresh={query.refetch}>
        {children}
      </Provider>
    );
  }
  return (
    <ScrollPage {...page} onRefresh={query.refetch}>
      <OutboxTroubles entries={entries} canMend={false} />
      {reason ? (
        <EmptyState icon="lock-closed-outline" title="Partita non disponibile" sentence={reason} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </ScrollPage>
  );
}
