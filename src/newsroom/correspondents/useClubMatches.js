import { chunksOf, MAX_QUERY_VALUES } from "../../../functions/domain/chunks.js";
import { isFromClub } from "../../../functions/domain/proposals/clubResults.js";
import { clubSource, clubTeamsSource } from "../../football/teams/queries.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { useFirestoreQueries, useLiveQueries } from "../../hooks/useFirestoreQueries.js";
import { joinQueries } from "../../lib/joinQueries.js";
import { uniqueById } from "../../utils/uniqueById.js";
import { useOutboxSnapshot } from "../outbox/useOutbox.js";
import { correspondentMatchesSource, sentResultsSource } from "./queries.js";

/** The correspondent's `clubNames` and `teamIds`, and a `query` of those teams' matches. */
export function useClubMatches() {
  const { userId, clubIds } = useAccount();
  const clubs = useFirestoreQueries(clubIds.map(clubSource));
  const teams = joinQueries(useFirestoreQueries(clubIds.map(clubTeamsSource)));
  const teamIds = (teams.data ?? []).flat().map(({ id }) => id);
  const lists = useLiveQueries(
    chunksOf(teamIds, MAX_QUERY_VALUES).map((ids) => correspondentMatchesSource(userId, ids)),
  );

  return {
    clubNames: clubs.flatMap(({ data }) => data?.name ?? []),
    teamIds,
    query: joinQueries([teams, ...lists], ([, ...matches]) => uniqueById(matches.flat())),
  };
}

/** `sentFor(matchId)` gives the correspondent's stored `proposal`, and their `unsent` entry. */
export function useSentResults() {
  const { data: proposals = [] } = useLiveQuery(sentResultsSource(useAccount().userId));
  const { entries } = useOutboxSnapshot();

  return (matchId) => ({
    proposal: proposals.find((proposal) => proposal.matchId === matchId && isFromClub(proposal)),
    unsent: entries.find((entry) => entry.matchId === matchId && entry.clubResult),
  });
}
