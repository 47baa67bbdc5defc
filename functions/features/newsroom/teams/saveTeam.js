import { parseInput } from "../../../domain/schema.js";
import { newTeam, teamSchema, teamWith } from "../../../domain/teams/team.js";
import { fieldsToSave, nextVersion, saveSchema } from "../../../domain/versioning.js";
import { dataOf } from "../../../lib/documents.js";
import { entityRef } from "../../../lib/entities.js";
import { requireEditor, requireOwner } from "../../../lib/guards.js";
import { commitEntity } from "../../../storage/changeEntities.js";

export async function saveTeam(context, request) {
  const editorId = await requireEditor(context, request);
  const { id, ...form } = parseInput(saveSchema, request.data);

  await commitEntity(context, "team", async (reader) => {
    const before = dataOf(await reader.get(entityRef(context.db, "team", id)));
    const fields = fieldsToSave(teamSchema, before, form);
    const base = before ?? newTeam(id, editorId);
    requireOwner(base.ownerId, editorId);
    return { before, after: { ...teamWith(base, fields), ...nextVersion(before, form) } };
  });
  return { id };
}
