import { newPlayer, playerSchema, playerWith } from "../../../domain/players/player.js";
import { invalidInput } from "../../../domain/refusal.js";
import { parseInput } from "../../../domain/schema.js";
import { fieldsToSave, nextVersion, saveSchema } from "../../../domain/versioning.js";
import { dataOf } from "../../../lib/documents.js";
import { entityRef, requirePickable } from "../../../lib/entities.js";
import { requireEditor, requireOwner } from "../../../lib/guards.js";
import { commitEntity } from "../../../storage/changeEntities.js";
import { readHiddenCheck } from "../../../storage/hiddenPlayers.js";

export async function savePlayer(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { id, ...form } = parseInput(saveSchema, request.data);
  const mayBeHidden = await readHiddenCheck(db);

  await commitEntity(context, "player", async (reader) => {
    const before = dataOf(await reader.get(entityRef(db, "player", id)));
    const fields = fieldsToSave(playerSchema, before, form);
    const base = before ?? newPlayer(id, editorId);
    requireOwner(base.ownerId, editorId);
    const version = nextVersion(before, form);

    const team = dataOf(await reader.get(entityRef(db, "team", fields.teamId)));
    if (!team) throw invalidInput("La squadra non esiste più.", "teamId");
    if (team.id !== base.teamId) requirePickable(team, "teamId");
    const entered = playerWith(base, fields, team);
    const hidden = before ? before.hidden : mayBeHidden(entered);
    return { before, after: { ...entered, ...version, hidden } };
  });
  return { id };
}
