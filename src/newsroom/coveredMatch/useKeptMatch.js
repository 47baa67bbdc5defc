import { isLive } from "../../../functions/domain/match/status.js";
import { SAFETY_REFETCH } from "../../hooks/useFirestore.js";
import { isFinalAnswer } from "../../lib/errors.js";
import { withWaitingEntries } from "../outbox/entries.js";
import { entriesOfMatch, matchStateIn } from "../outbox/outboxStore.js";
import { useOutboxSnapshot } from "../outbox/useOutbox.js";
import { useMatchRecord } from "./useMatchRecord.js";

function readingOptionsFor(serverState) {
  // A match that the phone has let go of is read again, however recent its query is.
  if (!serverState) return { staleTime: 0 };
  return isLive(serverState.match) ? SAFETY_REFETCH : {};
}

/**
 * A match as the phone has it, with or without signal. `state` is the server's last
 * `{ match, record }` with the waiting `entries` on top, or null; `query` reads it again.
 * `lastLineups` is undefined until it has been read once.
 */
export function useKeptMatch(matchId) {
  const snapshot = useOutboxSnapshot();
  const serverState = matchStateIn(snapshot, matchId);
  const entries = entriesOfMatch(snapshot, matchId);
  const query = useMatchRecord(matchId, readingOptionsFor(serverState));
  const isAvailable = serverState && !isFinalAnswer(query.error);

  return {
    query,
    entries,
    state: isAvailable ? withWaitingEntries(serverState, entries) : null,
    lastLineups: serverState?.lastLineups,
    bans: serverState?.bans ?? [],
  };
}
