import { idSchema, optionalText, requiredText, z } from "../schema.js";
import { searchFieldsOf, wordsOf } from "../search.js";
import { FIRST_VERSION } from "../versioning.js";

export const SURFACE_LABELS = { grass: "Erba", synthetic: "Sintetico", dirt: "Terra" };

export const chosenGroundSchema = idSchema.nullable().default(null);

export const groundSchema = z.object({
  name: requiredText("Nome", 120),
  address: optionalText("Indirizzo", 160),
  surface: z.enum(Object.keys(SURFACE_LABELS), "Fondo non riconosciuto.").nullable().default(null),
  // Half of a region's grounds are called "Comunale": this tells them apart in the desk's lists.
  note: optionalText("Nota", 120),
});

/** What a new ground holds besides its fields. */
export function newGround(id, ownerId) {
  return { id, ownerId, archived: false, ...FIRST_VERSION };
}

export function groundWith(ground, fields) {
  const { name, address, note } = fields;
  return {
    ...ground,
    ...fields,
    sortName: wordsOf(name).join(" "),
    ...searchFieldsOf({ names: [name], qualifiers: [address, note] }),
  };
}

/** The part of a ground that its clubs, teams and matches carry. */
export function groundSummaryOf({ id, name, address, surface }) {
  return { id, name, address, surface };
}

/** Where a match is played, as `{ name, address, surface }`, or null. A `venue` is only a name. */
export function placeOf({ ground, venue }) {
  if (ground) return ground;
  return venue ? { name: venue, address: null, surface: null } : null;
}
