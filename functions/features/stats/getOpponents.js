import { SIDES, teamOn } from "../../domain/match/sides.js";
import { teamMatchesPath, teamStatsPath } from "../../domain/projections/statsPaths.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { entriesInOrder } from "../../domain/stats/entries.js";
import { opponentOf, tellingCompetitionOf } from "../../domain/stats/opponent.js";
import { readEntity } from "../../lib/entities.js";
import { requireEntitlement } from "../../lib/guards.js";
import { readSuspensions } from "../../storage/sanctions.js";

const inputSchema = z.object({ matchId: idSchema });

async function readSeason(db, match, side) {
  const team = teamOn(match, side);
  const teamMatches = entriesInOrder((await db.doc(teamMatchesPath(team.id)).get()).data());
  const competition = tellingCompetitionOf(teamMatches, match);
  const teamStats = (await db.doc(teamStatsPath(competition.id, team.id)).get()).data();
  return { team, competition, teamMatches, teamStats };
}

/** How the `home` and the `away` side come to a match, each with its suspensions. */
export async function getOpponents(context, request) {
  await requireEntitlement(context, request);
  const { matchId } = parseInput(inputSchema, request.data);
  const match = await readEntity(context, "match", matchId);
  const { competitionId, teamIds, kickoff } = match;

  const [suspensionsByTeam, ...seasons] = await Promise.all([
    readSuspensions(context, { competitionId, matchId, teamIds }),
    ...SIDES.map((side) => readSeason(context.db, match, side)),
  ]);
  const [home, away] = seasons.map(({ team, competition, ...documents }) => {
    const suspensions = suspensionsByTeam[team.id];
    const figures = opponentOf(team.id, { ...documents, kickoff, bans: suspensions.bans });
    return { team, competition, suspensions, figures };
  });
  return { home, away };
}
