import { playerIn } from "../../../domain/players/player.js";
import { idSchema, parseInput, z } from "../../../domain/schema.js";
import { chosenTeamSchema } from "../../../domain/teams/team.js";
import { versionAfter } from "../../../domain/versioning.js";
import { readEntity, requirePickable } from "../../../lib/entities.js";
import { requireEditor, requireOwner } from "../../../lib/guards.js";
import { changeEntity } from "../../../storage/changeEntities.js";
import { withHidingChecked } from "../../../storage/hiddenPlayers.js";
import { readCurrentId, readOwnedPlayer } from "../../../storage/playerAliases.js";

export const playerInputSchema = z.object({ playerId: idSchema });
const transferSchema = playerInputSchema.extend({ teamId: chosenTeamSchema });

/** A player's private details, for their owner alone. */
export async function getPlayer(context, request) {
  const editorId = await requireEditor(context, request);
  const { playerId } = parseInput(playerInputSchema, request.data);

  return readOwnedPlayer(context, playerId, editorId);
}

export async function transferPlayer(context, request) {
  const editorId = await requireEditor(context, request);
  const { playerId, teamId } = parseInput(transferSchema, request.data);
  const id = await readCurrentId(context, playerId);

  await changeEntity(context, "player", id, async (player, reader) => {
    // The transfer whose reply was lost may have passed the player to a colleague.
    if (player.teamId === teamId) return player;
    requireOwner(player.ownerId, editorId);
    const team = await readEntity({ db: context.db, reader }, "team", teamId);
    requirePickable(team, "teamId");
    return withHidingChecked(context.db, { ...playerIn(player, team), ...versionAfter(player) });
  });
}
