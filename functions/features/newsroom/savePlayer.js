import { newPlayer, playerSchema, playerWith } from "../../domain/player.js";
import { invalidInput } from "../../domain/refusal.js";
import { parseInput } from "../../domain/schema.js";
import { nextVersion, saveSchemaOf } from "../../domain/versioning.js";
import { readAll } from "../../lib/documents.js";
import { requireEditor, requireOwner } from "../../lib/guards.js";
import { storePlayer } from "./storeEntities.js";

const inputSchema = saveSchemaOf(playerSchema);

export async function savePlayer(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { id, fields, ...form } = parseInput(inputSchema, request.data);

  await db.runTransaction(async (writer) => {
    const references = [
      db.collection("playerDetails").doc(id),
      db.collection("teams").doc(fields.teamId),
    ];
    const [stored, team] = await readAll(writer, references);
    const base = stored ?? newPlayer(id, editorId);
    requireOwner(base.ownerId, editorId);
    if (!team) throw invalidInput("La squadra non esiste più.", "teamId");
    storePlayer(
      { db, writer },
      { ...playerWith(base, fields, team), ...nextVersion(stored, form) },
    );
  });
  return { id };
}
