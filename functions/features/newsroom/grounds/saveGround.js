import { parseInput } from "../../../domain/schema.js";
import { groundSchema, groundWith, newGround } from "../../../domain/teams/ground.js";
import { fieldsToSave, nextVersion, saveSchema } from "../../../domain/versioning.js";
import { readOne } from "../../../lib/documents.js";
import { entityRef } from "../../../lib/entities.js";
import { requireEditor, requireOwner } from "../../../lib/guards.js";
import { commitEntity } from "../../../storage/changeEntities.js";

export async function saveGround(context, request) {
  const editorId = await requireEditor(context, request);
  const { id, ...form } = parseInput(saveSchema, request.data);

  await commitEntity(context, "ground", async (reader) => {
    const before = await readOne(reader, entityRef(context.db, "ground", id));
    const fields = fieldsToSave(groundSchema, before, form);
    const base = before ?? newGround(id, editorId);
    requireOwner(base.ownerId, editorId);
    return { before, after: { ...groundWith(base, fields), ...nextVersion(before, form) } };
  });
  return { id };
}
