import { Refusal } from "./refusal.js";
import { idSchema, parseInput, wholeNumber, z } from "./schema.js";

/**
 * What a form sends. The phone makes `id`, so saving twice makes one entity. `version` is the one
 * that the form was opened on, 0 for a new entity, and `formId` names that opening of the form.
 */
export function saveSchemaOf(fieldsSchema) {
  return z.object({
    id: idSchema,
    version: wholeNumber("Versione", 0, 1_000_000),
    formId: idSchema,
    fields: fieldsSchema,
  });
}

/** A save as it arrives. `fieldsToSave` checks its fields, once the stored ones are known. */
export const saveSchema = saveSchemaOf(z.looseObject({}));

/** The fields of a save, checked. One that it leaves out keeps its stored value; null empties it. */
export function fieldsToSave(fieldsSchema, storedFields, form) {
  const fields = { ...storedFields, ...form.fields };
  return parseInput(z.object({ fields: fieldsSchema }), { fields }).fields;
}

/** The version fields to store. A form may save over its own save, whose reply may have been lost. */
export function nextVersion(stored, { version, formId }) {
  if (!stored && version > 0) {
    throw new Refusal("not-found", "Nel frattempo questa scheda è stata eliminata.");
  }
  if (stored && stored.version !== version && stored.formId !== formId) {
    throw new Refusal(
      "aborted",
      "Nel frattempo è stata salvata una versione più recente. Riapri la scheda per vederla.",
    );
  }
  return { version: (stored?.version ?? 0) + 1, formId };
}

/** The version fields after a change made outside the form, which an open form must not undo. */
export function versionAfter(stored) {
  return { version: stored.version + 1, formId: null };
}

export const FIRST_VERSION = { version: 1, formId: null };
