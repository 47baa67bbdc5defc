import { useAccount } from "../../hooks/useAccount.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { ProposalCard } from "./ProposalCard.js";
import { matchProposalsSource } from "./queries.js";

/** The proposals about a match that the editor may see, or only those with one of `statuses`. */
export function MatchProposals({ matchId, statuses }) {
  const { userId } = useAccount();
  const { data: proposals = [] } = useLiveQuery(matchProposalsSource(userId, matchId));
  return proposals
    .filter(({ status }) => !statuses || statuses.includes(status))
    .sort((first, second) => second.sentAt - first.sentAt)
    .map((proposal) => <ProposalCard key={proposal.id} proposal={proposal} />);
}
