import { isDeepStrictEqual } from "node:util";
import {
  newPlayer,
  playerSchema,
  playerWith,
  requirePossibleBirthYear,
} from "../../../domain/players/player.js";
import { invalidInput } from "../../../domain/refusal.js";
import { parseInput } from "../../../domain/schema.js";
import { fieldsToSave, nextVersion, saveSchema } from "../../../domain/versioning.js";
import { readOne } from "../../../lib/documents.js";
import { entityRef, requirePickable } from "../../../lib/entities.js";
import { requireEditor, requireOwner } from "../../../lib/guards.js";
import { commitEntity } from "../../../storage/changeEntities.js";
import { withHidingChecked } from "../../../storage/hiddenPlayers.js";
import { readCurrentId } from "../../../storage/playerAliases.js";

function wasSavedBefore(player, { formId }, fields) {
  return player?.formId === formId && isDeepStrictEqual(player, { ...player, ...fields });
}

export async function savePlayer(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const form = parseInput(saveSchema, request.data);
  const id = await readCurrentId(context, form.id);

  const saved = await commitEntity(context, "player", async (reader) => {
    const before = await readOne(reader, entityRef(db, "player", id));
    const fields = fieldsToSave(playerSchema, before, form);
    // The save whose reply was lost may have passed the player to a colleague.
    if (wasSavedBefore(before, form, fields)) return { before, after: before };
    if (before) requireOwner(before.ownerId, editorId);
    const base = before ?? newPlayer(id);
    const version = nextVersion(before, form);
    if (fields.birthYear !== base.birthYear) requirePossibleBirthYear(fields, context.now());

    const team = await readOne(reader, entityRef(db, "team", fields.teamId));
    if (!team) throw invalidInput("La squadra non esiste più.", "teamId");
    if (team.id !== base.teamId) requirePickable(team, "teamId");
    const entered = playerWith(base, fields, team);
    return { before, after: await withHidingChecked(db, { ...entered, ...version }) };
  });
  return { id: saved.id, hidden: saved.hidden };
}
