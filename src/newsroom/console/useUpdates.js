import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { withWaitingUpdates } from "../outbox/entries.js";
import { matchStateIn } from "../outbox/outboxStore.js";
import { useOutboxSnapshot } from "../outbox/useOutbox.js";

/** The covered match's updates, with those that are still to be sent. */
export function useUpdates() {
  const { match, entries } = useCoveredMatch();
  return withWaitingUpdates(matchStateIn(useOutboxSnapshot(), match.id), entries);
}
