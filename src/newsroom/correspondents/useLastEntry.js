import { playerIdsNamedBy } from "../../../functions/domain/match/commandSchema.js";
import { fullNameOf } from "../../../functions/domain/players/player.js";
import { hasOtherTeams, resultOf } from "../../../functions/domain/proposals/clubResults.js";
import { playerSource } from "../../football/players/queries.js";
import { useFirestoreQueries } from "../../hooks/useFirestoreQueries.js";
import { savedEntryOf } from "../results/entries.js";
import { useSentResults } from "./useClubMatches.js";

function lastSentOf({ unsent, proposal }) {
  if (unsent) return { ...unsent, ...unsent.clubResult };
  return proposal && { ...proposal, ...proposal.club, command: resultOf(proposal) };
}

/** The row on which the form opens: what the correspondent sent last, or else the match's result. */
export function useLastEntry(match) {
  const sent = lastSentOf(useSentResults()(match.id));
  const playerIds = sent ? [...new Set(playerIdsNamedBy(sent.command))] : [];
  const players = useFirestoreQueries(playerIds.map(playerSource));
  if (!sent || hasOtherTeams(match, sent.teamIds)) return savedEntryOf({ match });

  const people = { ...sent.people };
  for (const { id, fields } of sent.newPlayers) {
    if (fields) people[id] = { name: fullNameOf(fields), newPlayer: fields };
  }
  for (const { data: player } of players) {
    if (player) people[player.id] = player;
  }
  return savedEntryOf({ match, unsent: { command: sent.command, people } });
}
