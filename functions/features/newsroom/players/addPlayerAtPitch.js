import {
  newPlayer,
  playerSchema,
  playerWith,
  publicPlayerOf,
  requirePossibleBirthYear,
} from "../../../domain/players/player.js";
import { invalidInput } from "../../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../../domain/schema.js";
import { commitTransaction } from "../../../lib/commit.js";
import { readAll } from "../../../lib/documents.js";
import { entityRef, readOwned } from "../../../lib/entities.js";
import { requireEditor } from "../../../lib/guards.js";
import { storeEntity } from "../../../storage/changeEntities.js";
import { withHidingChecked } from "../../../storage/hiddenPlayers.js";
import { withTeamsOf } from "../../../storage/merges.js";
import { readCurrentId } from "../../../storage/playerAliases.js";

const inputSchema = z.object({ id: idSchema, matchId: idSchema, fields: playerSchema });

/** A reporter adds a player whom the roster lacks. Replies with the player's public document. */
export async function addPlayerAtPitch(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { id, matchId, fields: sent } = parseInput(inputSchema, request.data);

  return commitTransaction(context, async (store) => {
    const match = await readOwned(store, "match", matchId, editorId);
    const fields = await withTeamsOf(store, match, sent);
    if (!match.teamIds.includes(fields.teamId)) {
      throw invalidInput("La squadra non gioca questa partita.", "teamId");
    }
    const [stored, team] = await readAll(store.reader, [
      entityRef(db, "player", await readCurrentId(store, id)),
      entityRef(db, "team", fields.teamId),
    ]);
    // Sent again, it must not undo a correction that the team's owner has made meanwhile.
    if (stored) return publicPlayerOf(stored);

    requirePossibleBirthYear(fields, context.now());
    const entered = playerWith(newPlayer(id), fields, team);
    const player = await withHidingChecked(db, entered);
    storeEntity(store, "player", null, player);
    return publicPlayerOf(player);
  });
}
