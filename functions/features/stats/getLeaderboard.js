import { competitionStatsPath } from "../../domain/projections/statsPaths.js";
import { idSchema, parseInput } from "../../domain/schema.js";
import {
  birthYearsOf,
  leaderboardFiltersSchema,
  leaderboardOf,
} from "../../domain/stats/leaderboard.js";
import { playersOfSquads } from "../../domain/stats/squads.js";
import { requireEntity } from "../../lib/entities.js";
import { requireEntitlement } from "../../lib/guards.js";

const inputSchema = leaderboardFiltersSchema.extend({ competitionId: idSchema });

export async function getLeaderboard(context, request) {
  const { db } = context;
  await requireEntitlement(context, request);
  const { competitionId, ...filters } = parseInput(inputSchema, request.data);

  const [competitionSnapshot, statsSnapshot] = await db.getAll(
    db.collection("competitions").doc(competitionId),
    db.doc(competitionStatsPath(competitionId)),
  );
  const { teams, season } = requireEntity("competition", competitionSnapshot);
  const players = playersOfSquads(statsSnapshot.get("squads"));
  const { rows, qualifiedCount } = leaderboardOf(players, filters);

  return {
    competition: { id: competitionId, season },
    rows: rows.map((row) => ({ ...row, team: { id: row.teamId, ...teams[row.teamId] } })),
    qualifiedCount,
    birthYears: birthYearsOf(players),
  };
}
