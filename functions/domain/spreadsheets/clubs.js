import { parseInput } from "../schema.js";
import { nameKey } from "../search.js";
import { newTeamSchema } from "../teams/team.js";
import { requireFilled, requireName } from "./cells.js";
import { hasMixedCase, tidyPlaceName } from "./nameCells.js";

export function readClub(text, what) {
  requireFilled(text, what);
  requireName("Squadra", text);
  return parseInput(newTeamSchema.shape.name, text);
}

/** The best of the ways in which a spreadsheet spells each club, by `nameKey`. */
export function bestSpellings(names) {
  const spellings = new Map();
  for (const name of new Set(names)) {
    const known = spellings.get(nameKey(name));
    if (!known || (!hasMixedCase(known) && hasMixedCase(name))) spellings.set(nameKey(name), name);
  }
  return new Map([...spellings].map(([key, name]) => [key, tidyPlaceName(name)]));
}
