import { parseInput } from "../schema.js";
import { nameKey } from "../search.js";
import { newTeamSchema, splitTeamName } from "../teams/team.js";
import { requireFilled, requireName } from "./cells.js";
import { hasMixedCase, tidyPlaceName } from "./nameCells.js";

// From the surest down: a club's own name may have a dash in it.
const PAIRING_SEPARATORS = [/ (?:vs?\.?|contro) /i, / [–—] /, / - /, /[-–—]/];

export function readClub(text, what) {
  requireFilled(text, what);
  requireName("Squadra", text);
  return parseInput(newTeamSchema.shape.name, text);
}

/** The two names in "Aurora - Borgo", or null. */
export function splitPairing(text) {
  const separator = PAIRING_SEPARATORS.find((candidate) => candidate.test(text));
  const names = separator ? text.split(separator).map((name) => name.trim()) : [];
  return names.length === 2 && names.every((name) => /\p{L}{2}/u.test(name)) ? names : null;
}

/** The `nameKey` of each club in those of some cells that are plainly two names. */
export function clubKeysIn(pairings) {
  return new Set(pairings.flatMap((text) => splitPairing(text) ?? []).map(nameKey));
}

/** The two names in "Colle - Dune - Borgo", if only one way to split it gives a known club; or null. */
export function splitByClubs(text, clubKeys) {
  const splits = [...text.matchAll(/ - /g)]
    .map(({ 0: dash, index }) => [text.slice(0, index), text.slice(index + dash.length)])
    .filter((names) => names.some((name) => clubKeys.has(nameKey(name))));
  return splits.length === 1 ? splits[0] : null;
}

/** Whether a text such as "Casa" or "T" says that a club plays at home; null if it says neither. */
export function playsAtHome(text) {
  if (/^((in )?casa|c|home|s[iì])$/i.test(text)) return true;
  return /^((in )?trasferta|fuori( casa)?|[tf]|away|no)$/i.test(text) ? false : null;
}

/** "winner" or "loser" for what stands for a team in a cup, as "Vincente gara 1" does; else null. */
export function standInTypeOf(name) {
  if (/^(vinc(ente|itrice|itore)\b|vinc\.|winner\b)/i.test(name)) return "winner";
  return /^(perdente\b|perd\.|loser\b)/i.test(name) ? "loser" : null;
}

function tidySuffix(suffix) {
  return suffix.toUpperCase().replace(/SQ(UADRA)?/, (word) => word.toLowerCase());
}

/** The best of the ways in which a spreadsheet spells each team, by `nameKey`. */
export function bestSpellings(names) {
  const teams = [...new Set(names)].map((name) => ({ name, ...splitTeamName(name) }));
  const clubNames = new Map();
  for (const { clubName } of teams) {
    const known = clubNames.get(nameKey(clubName));
    const isBetter = !known || (!hasMixedCase(known) && hasMixedCase(clubName));
    if (isBetter) clubNames.set(nameKey(clubName), clubName);
  }
  return new Map(
    teams.map(({ name, clubName, suffix }) => {
      const club = tidyPlaceName(clubNames.get(nameKey(clubName)));
      return [nameKey(name), suffix ? `${club} ${tidySuffix(suffix)}` : club];
    }),
  );
}
