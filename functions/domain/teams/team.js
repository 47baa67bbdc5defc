import { idSchema, optionalText, z } from "../schema.js";
import { nameKey, searchFieldsOf, wordsOf } from "../search.js";
import { FIRST_VERSION } from "../versioning.js";
import { categoryNamesOf, categorySchema } from "./categories.js";
import { nameFields } from "./club.js";
import { chosenGroundSchema } from "./ground.js";

// "sq.B", "Sq. C", "(squadra B)" or a bare "B".
const NAME_AND_SUFFIX = /^(.*?\S)\s+(\(?(?:sq(?:uadra)?\.? ?["“]?[a-e]|["“]?b)["”]?\)?)$/i;

export const chosenTeamSchema = z.string("Scegli una squadra.").pipe(idSchema);

// A team has its club's name. A `suffix` tells two in a category apart.
export const teamSchema = z.object({
  clubId: z.string("Scegli una società.").pipe(idSchema),
  category: categorySchema,
  suffix: optionalText("Sigla", 20),
  groundId: chosenGroundSchema,
});

/** What it takes to make a team. With no `clubId`, its club is made with it. */
export const newTeamSchema = z.object({
  ...nameFields,
  category: categorySchema,
  clubId: idSchema.nullable().default(null),
});

/** "Valdirana sq.B" is the team "sq.B" of the club "Valdirana". */
export function splitTeamName(name) {
  const [, clubName = name, suffix = null] = name.match(NAME_AND_SUFFIX) ?? [];
  return { clubName, suffix };
}

/** "sq.B" and "B" are the same team, and so are "sq.A" and none. */
export function isSameSuffix(first, second) {
  const keyOf = (suffix) => nameKey(suffix ?? "a").replace(/^sq(uadra)?/, "");
  return keyOf(first) === keyOf(second);
}

function withSuffix({ name, shortName }, suffix) {
  if (!suffix) return { name, shortName };
  return { name: `${name} ${suffix}`, shortName: shortName && `${shortName} ${suffix}` };
}

/** A team with what its club gives it: its names, its crest and, unless it has its own, its ground. */
export function teamIn(team, club) {
  const current = withSuffix(club, team.suffix);
  const formerNames = club.formerNames.map((former) => ({
    ...former,
    ...withSuffix(former, team.suffix),
  }));
  const names = [current, ...formerNames].map(({ name }) => name);
  const qualifiers = [current.shortName, ...categoryNamesOf(team.category)];
  return {
    ...team,
    ...current,
    formerNames,
    clubId: club.id,
    crestUrl: club.crestUrl,
    ground: team.groundId ? team.ground : club.ground,
    sortName: wordsOf(current.name).join(" "),
    ...searchFieldsOf({ names, qualifiers }),
  };
}

/** A new team of a club. Of its `name`, only a suffix such as "sq.B" is kept. */
export function newTeamOf(club, { id, ownerId, name, category }) {
  const suffix = nameKey(name) === nameKey(club.name) ? null : splitTeamName(name).suffix;
  const blank = { groundId: null, competitionIds: [], archived: false, ...FIRST_VERSION };
  return teamIn({ ...blank, id, ownerId, category, suffix }, club);
}

/** The part of a team that a season's competitions and matches carry. */
export function teamSummaryOf({ formerNames = [], ...team }, season) {
  const { name, shortName } = formerNames.find(({ lastSeason }) => season <= lastSeason) ?? team;
  return { name, shortName: shortName ?? name, crestUrl: team.crestUrl };
}
