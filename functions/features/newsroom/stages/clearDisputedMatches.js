import { isUnplayed } from "../../../domain/match/resultEntry.js";
import { takeBack } from "../../../domain/match/resultCommands.js";
import { notAllowed } from "../../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../../domain/schema.js";
import { readEntity, readOwned } from "../../../lib/entities.js";
import { requireEditor } from "../../../lib/guards.js";
import { changeMatch } from "../../../storage/changeMatch.js";
import { readStageTasks } from "../../../storage/stagePlans.js";

const inputSchema = z.object({ competitionId: idSchema, id: idSchema });

function requireNotAssigned({ ownerId, homeTeam, awayTeam }, editorId) {
  if (ownerId === editorId) return;
  const title = `${homeTeam.name} – ${awayTeam.name}`;
  throw notAllowed(`${title} è affidata a un collega: riprendila prima di azzerarla.`);
}

/**
 * Takes back what was played in the tie or group `id` by teams that, after a correction, should not
 * have met. The teams that are due then take their place.
 */
export async function clearDisputedMatches(context, request) {
  const editorId = await requireEditor(context, request);
  const { competitionId, id } = parseInput(inputSchema, request.data);
  await readOwned(context, "competition", competitionId, editorId);

  const tasks = await readStageTasks(context, competitionId);
  const matchIds = tasks.find((task) => task.type === "dispute" && task.id === id)?.matchIds ?? [];
  for (const matchId of matchIds) {
    requireNotAssigned(await readEntity(context, "match", matchId), editorId);
  }
  for (const matchId of matchIds) {
    await changeMatch(context, matchId, (state) => {
      requireNotAssigned(state.match, editorId);
      return isUnplayed(state.match) ? state : takeBack(state);
    });
  }
}
