import { playsAboveAge } from "../../domain/competitions/season.js";
import { parseInput, seasonSchema } from "../../domain/schema.js";
import {
  birthYearsOf,
  leaderboardFiltersSchema,
  leaderboardOf,
} from "../../domain/stats/leaderboard.js";
import { requireEntitlement } from "../../lib/guards.js";
import { readIndexedPlayers, withNames } from "../../storage/leaderboards/read.js";

const inputSchema = leaderboardFiltersSchema.extend({ season: seasonSchema });

function rowOf({ key, teamId, ...player }) {
  const { playerId, name, birthYear, position, rank, team, competition, ...figures } = player;
  const isUnderage = playsAboveAge(player, competition);
  return { playerId, name, birthYear, position, rank, team, competition, isUnderage, figures };
}

/** The best of a season. A player has a row for each competition that they have played in. */
export async function getLeaderboard(context, request) {
  const { db } = context;
  await requireEntitlement(context, request);
  const { season, ...filters } = parseInput(inputSchema, request.data);

  async function readLeaderboard(reader) {
    const players = await readIndexedPlayers({ db, reader }, season, filters);
    const { rows, qualifiedCount } = leaderboardOf(players, filters);
    const named = await withNames({ db, reader }, season, rows);
    return { rows: named.map(rowOf), qualifiedCount, birthYears: birthYearsOf(players) };
  }

  return db.runTransaction(readLeaderboard, { readOnly: true });
}
