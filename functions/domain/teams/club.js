import { invalidInput } from "../refusal.js";
import { optionalText, requiredText, seasonSchema, z } from "../schema.js";
import { nameKey, searchFieldsOf, wordsOf } from "../search.js";
import { firstYearOf, seasonStartingIn } from "../time.js";
import { FIRST_VERSION, versionAfter } from "../versioning.js";
import { chosenGroundSchema } from "./ground.js";

export const MAX_CLUB_TEAMS = 30;
const MAX_FORMER_NAMES = 20;
const MAX_SPELLINGS = 40;

export const nameFields = {
  name: requiredText("Nome", 80),
  shortName: optionalText("Nome breve", 24),
};

function areOldestFirst(formerNames) {
  return formerNames
    .slice(1)
    .every((next, index) => formerNames[index].lastSeason < next.lastSeason);
}

// `name` is the newest. Each former name holds up to its `lastSeason`.
export const clubSchema = z.object({
  ...nameFields,
  town: optionalText("Comune", 60),
  groundId: chosenGroundSchema,
  spellings: z
    .array(requiredText("Grafia", 80))
    .max(MAX_SPELLINGS, `Al massimo ${MAX_SPELLINGS} altre grafie.`)
    .default([]),
  formerNames: z
    .array(z.object({ ...nameFields, lastSeason: seasonSchema }))
    .max(MAX_FORMER_NAMES, `Al massimo ${MAX_FORMER_NAMES} nomi precedenti.`)
    .refine(areOldestFirst, "Ogni nome deve finire in una stagione successiva a quello di prima.")
    .default([]),
});

export const newNameSchema = z.object({ ...nameFields, season: seasonSchema });

/** Every way in which a club is or was written. */
export function namesOf({ name, formerNames, spellings }) {
  return [name, ...formerNames.map((former) => former.name), ...spellings];
}

/** A club with its fields set. `ground` is the summary of the one that `fields` names, or null. */
export function clubWith(club, fields, ground) {
  return {
    ...club,
    ...fields,
    ground,
    sortName: wordsOf(fields.name).join(" "),
    ...searchFieldsOf({ names: namesOf(fields), qualifiers: [fields.shortName, fields.town] }),
  };
}

/** A new club of which only the name is known. */
export function foundClub({ id, ownerId, name, shortName = null }) {
  const club = { id, ownerId, crestUrl: null, archived: false, ...FIRST_VERSION };
  return clubWith(club, clubSchema.parse({ name, shortName }), null);
}

/** The fields that give a club a new name from a season on, and leave earlier seasons the old one. */
export function renamedFrom(club, { name, shortName, season }) {
  const lastSeason = seasonStartingIn(firstYearOf(season) - 1);
  if (club.formerNames.some((former) => former.lastSeason >= lastSeason)) {
    const message = `Serve una stagione successiva alla prima con il nome «${club.name}».`;
    throw invalidInput(message, "season");
  }
  const former = { name: club.name, shortName: club.shortName, lastSeason };
  return { name, shortName, formerNames: [...club.formerNames, former] };
}

/** A club that remembers one more spelling. Past the limit it forgets the oldest. */
export function withSpelling(club, spelling) {
  if (namesOf(club).some((name) => nameKey(name) === nameKey(spelling))) return club;
  const spellings = [...club.spellings, spelling].slice(-MAX_SPELLINGS);
  return clubWith(club, { ...club, spellings, ...versionAfter(club) }, club.ground);
}

export function withoutSpelling(club, spelling) {
  const spellings = club.spellings.filter((other) => other !== spelling);
  return clubWith(club, { ...club, spellings, ...versionAfter(club) }, club.ground);
}
