import { idSchema, parseInput, z } from "../../domain/schema.js";
import { requireEditor, requireOwner } from "../../lib/guards.js";
import { changeEntity } from "../../storage/changeEntities.js";

const inputSchema = z.object({
  kind: z.enum(
    ["competition", "ground", "club", "team", "player"],
    "Tipo di scheda non riconosciuto.",
  ),
  id: idSchema,
  archived: z.boolean(),
});

export async function setArchived(context, request) {
  const editorId = await requireEditor(context, request);
  const { kind, id, archived } = parseInput(inputSchema, request.data);

  await changeEntity(context, kind, id, (entity) => {
    requireOwner(entity.ownerId, editorId);
    return { ...entity, archived };
  });
}
