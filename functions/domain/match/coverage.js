import { idSchema, z } from "../schema.js";

/** The three parts of a match, by the field that names the owner of each. */
export const PART_LABELS = {
  ownerId: "Diretta e risultato",
  reportOwnerId: "Cronaca e pagelle",
  mediaOwnerId: "Foto e video",
};

export const PARTS = Object.keys(PART_LABELS);

/** An editor for each part. Null gives it back to the competition's owner; one left out stays. */
export const assigneesSchema = z.object({
  ownerId: idSchema.nullish(),
  reportOwnerId: idSchema.nullish(),
  mediaOwnerId: idSchema.nullish(),
});

export function partsOwnedBy(editorId, match) {
  return PARTS.filter((part) => match[part] === editorId);
}
