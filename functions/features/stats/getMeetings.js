import { teamMatchesPath } from "../../domain/projections/statsPaths.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { entriesInOrder } from "../../domain/stats/entries.js";
import { totalsOf } from "../../domain/stats/teamSeason.js";

const LISTED_MEETINGS = 5;

const inputSchema = z.object({ teamId: idSchema, opponentId: idSchema });

/** Free. A team's `totals` against an opponent in every season, and the `latest` of those matches. */
export async function getMeetings({ db }, request) {
  const { teamId, opponentId } = parseInput(inputSchema, request.data);

  const teamMatches = entriesInOrder((await db.doc(teamMatchesPath(teamId)).get()).data());
  const meetings = teamMatches.filter(
    ({ opponent, result }) => opponent.id === opponentId && result,
  );
  const latest = meetings
    .slice(-LISTED_MEETINGS)
    .reverse()
    .map(({ matchId, day, side, result, competition }) => {
      return { matchId, day, side, result, competitionName: competition.name };
    });
  return { totals: totalsOf(meetings), latest };
}
