import { idSchema, optionalText, requiredText, z } from "../schema.js";
import { searchTermsOf, wordsOf } from "../search.js";
import { FIRST_VERSION } from "../versioning.js";
import { CATEGORY_LABELS, categorySchema } from "./categories.js";

export const chosenTeamSchema = z.string("Scegli una squadra.").pipe(idSchema);

// A team is one side of a club, so it has a category: a club fields many sides under one name.
export const teamSchema = z.object({
  name: requiredText("Nome", 80),
  shortName: optionalText("Nome breve", 24),
  category: categorySchema,
});

/** What a new team holds besides its fields. */
export function newTeam(id, ownerId) {
  return { id, ownerId, competitionIds: [], crestUrl: null, archived: false, ...FIRST_VERSION };
}

export function teamWith(team, fields) {
  return {
    ...team,
    ...fields,
    sortName: wordsOf(fields.name).join(" "),
    searchTerms: searchTermsOf(teamSearchText(fields)),
  };
}

export function teamSearchText({ name, category }) {
  return `${name} ${CATEGORY_LABELS[category]}`;
}

/** The part of a team that its competitions and matches carry. */
export function teamSummaryOf(team) {
  return { name: team.name, shortName: team.shortName ?? team.name, crestUrl: team.crestUrl };
}
