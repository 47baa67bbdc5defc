import { CATEGORY_LABELS, categorySchema, defaultMatchLength } from "./categories.js";
import { idSchema, requiredText, wholeNumber, z } from "./schema.js";
import { searchTermsOf, wordsOf } from "./search.js";
import { teamSummaryOf } from "./team.js";
import { seasonStartingIn } from "./time.js";
import { FIRST_VERSION } from "./versioning.js";

export const MOST_TEAMS = 40;

const SEASON_MESSAGE = "Scrivi la stagione come 2024/25.";

export const seasonSchema = z
  .string(SEASON_MESSAGE)
  .trim()
  .regex(/^(19|20)\d\d\/\d\d$/, SEASON_MESSAGE)
  .refine((season) => season === seasonStartingIn(parseInt(season, 10)), SEASON_MESSAGE);

const penaltySchema = z.object({
  teamId: idSchema,
  points: wholeNumber("Punti di penalizzazione", 1, 99),
  reason: requiredText("Motivo", 200),
});

const exclusionSchema = z.object({
  teamId: idSchema,
  reason: z.enum(["withdrawn", "outOfRanking"], "Scegli tra ritirata e fuori classifica."),
});

const zoneSchema = z
  .object({
    kind: z.enum(["promotion", "playoff", "playout", "relegation"], "Scegli il tipo di zona."),
    from: wholeNumber("Dalla posizione", 1, MOST_TEAMS),
    to: wholeNumber("Alla posizione", 1, MOST_TEAMS),
  })
  .refine((zone) => zone.from <= zone.to, {
    path: ["to"],
    error: "L'ultima posizione della zona viene prima della prima.",
  });

export const competitionSchema = z.object({
  name: requiredText("Nome", 80),
  category: categorySchema,
  season: seasonSchema,
  liveCovered: z.boolean("Indica se la competizione ha la diretta."),
  teamIds: z
    .array(idSchema)
    .max(MOST_TEAMS, `Una competizione ha al massimo ${MOST_TEAMS} squadre.`)
    .refine((ids) => new Set(ids).size === ids.length, "Una squadra è elencata due volte.")
    .default([]),
  matchLength: wholeNumber("Durata", 20, 120)
    .multipleOf(2, "La durata è la somma di due tempi uguali: serve un numero pari.")
    .nullable()
    .default(null),
  tieBreak: z
    .enum(["goalDifference", "headToHead"], "Scegli il criterio di parità.")
    .default("goalDifference"),
  penalties: z.array(penaltySchema).max(100, "Al massimo 100 penalizzazioni.").default([]),
  exclusions: z.array(exclusionSchema).max(MOST_TEAMS, "Troppe squadre escluse.").default([]),
  zones: z.array(zoneSchema).max(8, "Al massimo 8 zone.").default([]),
});

/** What a new competition holds besides its fields. `seriesId` stays the same across seasons. */
export function newCompetition(id, ownerId) {
  return { id, ownerId, seriesId: id, archived: false, ...FIRST_VERSION };
}

/** A competition with its fields set. `teams` are the teams that `fields.teamIds` lists. */
export function competitionWith(competition, fields, teams) {
  return {
    ...competition,
    ...fields,
    teams: Object.fromEntries(teams.map((team) => [team.id, teamSummaryOf(team)])),
    sortName: wordsOf(fields.name).join(" "),
    searchTerms: searchTermsOf(competitionSearchText(fields)),
  };
}

export function competitionSearchText({ name, category }) {
  return `${name} ${CATEGORY_LABELS[category]}`;
}

/** The part of a competition that each of its matches carries. */
export function competitionSummaryOf(competition) {
  const { name, category, season, seriesId, liveCovered } = competition;
  const matchLength = competition.matchLength ?? defaultMatchLength(category);
  return { name, category, season, seriesId, liveCovered, matchLength };
}
