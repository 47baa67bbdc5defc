import { idSchema, parseInput, z } from "../../domain/schema.js";
import { requireEntitlement } from "../../lib/guards.js";
import { readSuspensions } from "../../storage/sanctions.js";

const inputSchema = z.object({
  competitionId: idSchema,
  teamIds: z.array(idSchema).max(2, "Al massimo due squadre.").nullish(),
  matchId: idSchema.nullish(),
});

/** Who is banned or warned, by team: today, or for the match `matchId`. */
export async function getSuspensions(context, request) {
  await requireEntitlement(context, request);

  return readSuspensions(context, parseInput(inputSchema, request.data));
}
