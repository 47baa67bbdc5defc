import { idSchema, parseInput, z } from "../../domain/schema.js";
import { requireEditor } from "../../lib/guards.js";
import { replaceEmblem } from "./emblems.js";

const inputSchema = z.object({ kind: z.enum(["crest", "playerPhoto"]), targetId: idSchema });

export async function removeEmblem(context, request) {
  const ownerId = await requireEditor(context, request);
  const target = parseInput(inputSchema, request.data);

  await replaceEmblem(context, { ...target, ownerId }, null);
}
