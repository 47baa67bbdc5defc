import { isDuplicate } from "../../../domain/players/namesakes.js";
import { fullNameOf, hiddenPlayer } from "../../../domain/players/player.js";
import { parseInput, z } from "../../../domain/schema.js";
import { requireEditor, requireOwner } from "../../../lib/guards.js";
import { changeEntity } from "../../../storage/changeEntities.js";
import { readLookalikes } from "../../../storage/hiddenPlayers.js";
import { readOwnedPlayer } from "../../../storage/playerAliases.js";
import { playerInputSchema } from "./players.js";

const hidingSchema = playerInputSchema.extend({ hidden: z.boolean() });

function changeOwnPlayer(context, { id, ownerId }, change) {
  return changeEntity(context, "player", id, (player) => {
    requireOwner(player.ownerId, ownerId);
    return change(player);
  });
}

async function hide(context, player, lookalikes) {
  const hidden = await changeOwnPlayer(context, player, hiddenPlayer);
  const duplicates = lookalikes
    .filter((other) => other.ownerId === player.ownerId && isDuplicate(player, other))
    .filter((other) => !other.distinctFrom.includes(player.id));
  for (const duplicate of duplicates) await changeOwnPlayer(context, duplicate, hiddenPlayer);
  return hidden;
}

// Without `distinctFrom`, the next save would hide the player again for a hidden namesake's sake.
function show(context, player, lookalikes) {
  const hiddenIds = lookalikes.filter(({ hidden }) => hidden).map(({ id }) => id);
  return changeOwnPlayer(context, player, (stored) => {
    const distinctFrom = [...new Set([...stored.distinctFrom, ...hiddenIds])];
    return { ...stored, hidden: false, distinctFrom };
  });
}

/** Hiding also hides the owner's duplicates. Replies with the player's `id`, which it may change. */
export async function setPlayerHidden(context, request) {
  const editorId = await requireEditor(context, request);
  const { playerId, hidden } = parseInput(hidingSchema, request.data);
  const player = await readOwnedPlayer(context, playerId, editorId);

  const lookalikes = await readLookalikes(context.db, player);
  const change = hidden ? hide : show;
  const { id } = await change(context, player, lookalikes);
  return { id };
}

/** The other players who may be the same person, but for those whom a colleague has hidden. */
export async function listLookalikes(context, request) {
  const editorId = await requireEditor(context, request);
  const { playerId } = parseInput(playerInputSchema, request.data);
  const player = await readOwnedPlayer(context, playerId, editorId);

  const lookalikes = await readLookalikes(context.db, player);
  return lookalikes
    .filter(({ hidden, ownerId }) => !hidden || ownerId === editorId)
    .map((other) => {
      const { id, birthYear, teamName, category, hidden, ownerId } = other;
      return { id, name: fullNameOf(other), birthYear, teamName, category, hidden, ownerId };
    });
}
