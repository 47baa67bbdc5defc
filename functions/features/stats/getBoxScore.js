import { idSchema, parseInput, z } from "../../domain/schema.js";
import { boxScoreOf } from "../../domain/stats/boxScore.js";
import { requireEntitlement } from "../../lib/guards.js";
import { readMatchState } from "../../storage/readMatches.js";

const inputSchema = z.object({ matchId: idSchema });

export async function getBoxScore(context, request) {
  await requireEntitlement(context, request);
  const { matchId } = parseInput(inputSchema, request.data);

  return boxScoreOf(await readMatchState(context.db, matchId));
}
