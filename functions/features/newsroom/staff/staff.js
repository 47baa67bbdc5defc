import { invalidInput } from "../../../domain/refusal.js";
import { parseInput, z } from "../../../domain/schema.js";
import { compareNames } from "../../../domain/search.js";
import { readAll, readQuery } from "../../../lib/documents.js";
import { requireEditor, roleRef } from "../../../lib/guards.js";

export async function readStaff(db) {
  const records = await readQuery(db.collection("roles").where("role", "==", "editor"));
  return records
    .map(({ id, displayName, email }) => ({ id, displayName, email }))
    .sort((first, second) => compareNames(first.displayName, second.displayName));
}

export async function listStaff(context, request) {
  await requireEditor(context, request);
  parseInput(z.object({}), request.data);
  return readStaff(context.db);
}

/** A document given to someone who is no editor could never be changed again. */
export async function requireColleagues(db, editorIds) {
  const references = editorIds.map((editorId) => roleRef(db, editorId));
  const records = await readAll(db, references);
  if (records.some((record) => record?.role !== "editor")) {
    throw invalidInput("La persona scelta non fa parte della redazione.");
  }
}
