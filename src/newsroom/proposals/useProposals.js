import { useAccount } from "../../hooks/useAccount.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { answeredProposalsSource, pendingProposalsSource } from "./queries.js";

/** The editor's `pending` proposals with their `query`, and their own that a colleague `answered`. */
export function useProposals() {
  const { userId } = useAccount();
  const query = useLiveQuery(pendingProposalsSource(userId));
  const { data: decided = [] } = useLiveQuery(answeredProposalsSource(userId));
  const answered = decided.filter(({ decidedBy }) => decidedBy !== userId);
  // Each list hears of a decision in its own time.
  const pending = (query.data ?? []).filter(({ id }) => !decided.some((other) => other.id === id));
  return { query, pending, answered };
}
