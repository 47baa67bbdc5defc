import { parseInput } from "../../domain/schema.js";
import { newTeam, teamSchema, teamWith } from "../../domain/team.js";
import { nextVersion, saveSchemaOf } from "../../domain/versioning.js";
import { dataOf } from "../../lib/documents.js";
import { requireEditor, requireOwner } from "../../lib/guards.js";
import { storeTeam } from "./storeEntities.js";

const inputSchema = saveSchemaOf(teamSchema);

export async function saveTeam(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { id, fields, ...form } = parseInput(inputSchema, request.data);

  await db.runTransaction(async (writer) => {
    const stored = dataOf(await writer.get(db.collection("teams").doc(id)));
    const base = stored ?? newTeam(id, editorId);
    requireOwner(base.ownerId, editorId);
    storeTeam({ db, writer }, { ...teamWith(base, fields), ...nextVersion(stored, form) });
  });
  return { id };
}
