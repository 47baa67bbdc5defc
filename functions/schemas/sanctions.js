import { sanctionSchema, termsSchema } from "../domain/discipline/sanction.js";
import { idSchema, z } from "../domain/schema.js";
import { ids, orNull, texts, versionFields } from "./fields.js";

export const storedSanction = z.strictObject({
  id: idSchema,
  ...sanctionSchema.shape,
  // A copy of the player's public name, or all that is known of someone who is in no roster.
  name: z.string(),
  // Finds one who is in no roster, should they be entered and hidden later.
  likenessKeys: texts.default([]),
  // The merges that took it from one player to another, oldest first.
  mergeIds: ids.default([]),
  // The acceptance that last changed it, and what undoing that puts back. Null terms delete it.
  acceptanceId: orNull(idSchema),
  termsBefore: orNull(termsSchema),
  ...versionFields,
});
