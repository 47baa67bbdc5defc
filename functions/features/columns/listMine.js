import { FieldPath } from "firebase-admin/firestore";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { draftStatusOf } from "../../domain/writing/draft.js";
import { readQuery } from "../../lib/documents.js";
import { requireEditor } from "../../lib/guards.js";

const PAGE_SIZE = 20;

const inputSchema = z.object({
  after: z
    .object({ savedAt: z.int().min(0), id: idSchema })
    .nullable()
    .default(null),
});

function summaryOf(draft) {
  const { kind, title, category, matchday } = draft.fields;
  const { id, savedAt } = draft;
  return { id, kind, title, category, matchday, savedAt, status: draftStatusOf(draft) };
}

/** A page of the editor's own entries, last saved first. `next` is the `after` of the next page. */
export async function listMine(context, request) {
  const editorId = await requireEditor(context, request);
  const { after } = parseInput(inputSchema, request.data);

  const mine = context.db
    .collection("columnDrafts")
    .where("ownerId", "==", editorId)
    .orderBy("savedAt", "desc")
    .orderBy(FieldPath.documentId(), "desc")
    .limit(PAGE_SIZE);
  const drafts = await readQuery(after ? mine.startAfter(after.savedAt, after.id) : mine);

  const last = drafts.at(-1);
  const next = drafts.length < PAGE_SIZE ? null : { savedAt: last.savedAt, id: last.id };
  return { columns: drafts.map(summaryOf), next };
}
