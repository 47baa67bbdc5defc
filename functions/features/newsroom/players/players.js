import { playerIn } from "../../../domain/players/player.js";
import { idSchema, parseInput, z } from "../../../domain/schema.js";
import { chosenTeamSchema } from "../../../domain/teams/team.js";
import { versionAfter } from "../../../domain/versioning.js";
import { readEntity, readOwned, requirePickable } from "../../../lib/entities.js";
import { requireEditor, requireOwner } from "../../../lib/guards.js";
import { changePlayer } from "../../../storage/changeEntities.js";

const playerInputSchema = z.object({ playerId: idSchema });
const transferSchema = playerInputSchema.extend({ teamId: chosenTeamSchema });
const hidingSchema = playerInputSchema.extend({ hidden: z.boolean() });

/** A player's private details, for their owner alone. */
export async function getPlayer(context, request) {
  const editorId = await requireEditor(context, request);
  const { playerId } = parseInput(playerInputSchema, request.data);

  return readOwned(context, "player", playerId, editorId);
}

export async function transferPlayer(context, request) {
  const editorId = await requireEditor(context, request);
  const { playerId, teamId } = parseInput(transferSchema, request.data);

  await changePlayer(context, playerId, async (player, reader) => {
    // The transfer whose reply was lost may have passed the player to a colleague.
    if (player.teamId === teamId) return player;
    requireOwner(player.ownerId, editorId);
    const team = await readEntity({ db: context.db, reader }, "team", teamId);
    requirePickable(team, "teamId");
    return { ...playerIn(player, team), ...versionAfter(player) };
  });
}

/** Hiding deletes the photo for good; showing the player again brings back only the name. */
export async function setPlayerHidden(context, request) {
  const editorId = await requireEditor(context, request);
  const { playerId, hidden } = parseInput(hidingSchema, request.data);

  await changePlayer(context, playerId, (player) => {
    requireOwner(player.ownerId, editorId);
    return { ...player, hidden, photoUrl: hidden ? null : player.photoUrl };
  });
}
