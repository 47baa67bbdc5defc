import { notFound } from "../domain/refusal.js";
import { idInputSchema, parseInput } from "../domain/schema.js";
import { fieldsToSave, saveSchema } from "../domain/versioning.js";
import {
  draftForOwner,
  publishedDraft,
  savedDraft,
  withdrawnDraft,
} from "../domain/writing/draft.js";
import { requireEditor } from "./guards.js";

/**
 * The four actions of a kind of text that is drafted and then published. Each replies with the
 * draft. `readDraft(context, { id, editorId })` and `changeDraft(context, { id, editorId }, change)`
 * know where that kind is stored, and refuse whoever does not own it.
 */
export function draftActionsOf({ fieldsSchema, readDraft, changeDraft }) {
  function draftAfter(stored, form, now) {
    const fields = fieldsToSave(fieldsSchema, stored?.fields, form);
    return savedDraft(stored, { ...form, fields }, now);
  }

  async function getDraft(context, request) {
    const editorId = await requireEditor(context, request);
    const { id } = parseInput(idInputSchema, request.data);

    const draft = await readDraft(context, { id, editorId });
    return draft && draftForOwner(draft);
  }

  async function save(context, request) {
    const editorId = await requireEditor(context, request);
    const { id, ...form } = parseInput(saveSchema, request.data);

    const change = (stored) => draftAfter(stored, form, context.now());
    return draftForOwner(await changeDraft(context, { id, editorId }, change));
  }

  async function publish(context, request) {
    const editorId = await requireEditor(context, request);
    const { id, ...form } = parseInput(saveSchema, request.data);
    const { displayName = null } = await context.auth.getUser(editorId);

    const now = context.now();
    const change = (stored) => publishedDraft(draftAfter(stored, form, now), displayName, now);
    return draftForOwner(await changeDraft(context, { id, editorId }, change));
  }

  async function withdraw(context, request) {
    const editorId = await requireEditor(context, request);
    const { id } = parseInput(idInputSchema, request.data);

    function change(stored) {
      if (!stored) throw notFound("Non c'è nessun testo da ritirare.");
      return withdrawnDraft(stored);
    }
    return draftForOwner(await changeDraft(context, { id, editorId }, change));
  }

  return { getDraft, save, publish, withdraw };
}
