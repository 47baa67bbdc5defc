import {
  hasNoRepeats,
  idSchema,
  optionalText,
  requiredText,
  seasonSchema,
  wholeNumber,
  z,
} from "../schema.js";
import { compareNames, searchFieldsOf } from "../search.js";
import { categorySchema, defaultMatchLength } from "../teams/categories.js";
import { chosenTeamSchema, teamSummaryOf } from "../teams/team.js";
import { FIRST_VERSION, versionAfter } from "../versioning.js";
import { banYellowsSchema } from "./banYellows.js";
import { LEVELS, listOrderOf, nameOrderOf, qualifiersOf } from "./directory.js";

export const MAX_TEAMS = 40;
export const MAX_CUP_TEAMS = 256;
export const MAX_PENALTIES = 100;
export const MAX_ZONES = 8;
export const MAX_TIE_ORDERS = MAX_TEAMS / 2;

const NOT_LISTED_MESSAGE = "La squadra non è iscritta a questa competizione.";
const TOO_MANY_TEAMS_MESSAGE = `Un campionato ha al massimo ${MAX_TEAMS} squadre, una coppa ${MAX_CUP_TEAMS}.`;

const penaltySchema = z.object({
  teamId: chosenTeamSchema,
  points: wholeNumber("Punti tolti", 1, 99),
  reason: requiredText("Motivo", 200),
});

export const exclusionReasonSchema = z.enum(
  ["withdrawn", "outOfRanking"],
  "Scegli tra ritirata e fuori classifica.",
);

const exclusionSchema = z.object({ teamId: chosenTeamSchema, reason: exclusionReasonSchema });

// The order that lots or a deciding match, the "spareggio", gave to tied teams.
const tieOrderSchema = z.object({
  reason: z.enum(["lots", "decider"], "Scegli tra sorteggio e spareggio."),
  teamIds: z
    .array(idSchema)
    .min(2, "Indica almeno due squadre, dalla prima all'ultima.")
    .max(MAX_TEAMS, "Troppe squadre.")
    .refine(hasNoRepeats, "Una squadra è elencata due volte."),
});

const zoneSchema = z
  .object({
    kind: z.enum(["promotion", "playoff", "playout", "relegation"], "Scegli il tipo di zona."),
    from: wholeNumber("Dal posto", 1, MAX_TEAMS),
    to: wholeNumber("Al posto", 1, MAX_TEAMS),
  })
  .refine((zone) => zone.from <= zone.to, {
    path: ["to"],
    error: "L'ultima posizione della zona viene prima della prima.",
  });

/** What a judge or a draw changes in a table: a league has these, and so has a stage of groups. */
export const exceptionFields = {
  penalties: z
    .array(penaltySchema)
    .max(MAX_PENALTIES, `Al massimo ${MAX_PENALTIES} penalizzazioni.`)
    .default([]),
  exclusions: z.array(exclusionSchema).max(MAX_TEAMS, "Troppe squadre escluse.").default([]),
  tieOrders: z.array(tieOrderSchema).max(MAX_TIE_ORDERS, "Troppi verdetti.").default([]),
};

export function checkExceptions({ exclusions, tieOrders }, { addIssue }) {
  const refuse = (path, message) => addIssue({ code: "custom", path, message });

  for (const [index, { teamId }] of exclusions.entries()) {
    if (exclusions.slice(0, index).some((earlier) => earlier.teamId === teamId)) {
      refuse(["exclusions", index, "teamId"], "Questa squadra è già esclusa dalla classifica.");
    }
  }
  for (const [index, order] of tieOrders.entries()) {
    const path = ["tieOrders", index, "teamIds"];
    const earlierIds = tieOrders.slice(0, index).flatMap((earlier) => earlier.teamIds);
    if (order.teamIds.some((teamId) => earlierIds.includes(teamId))) {
      refuse(path, "Una squadra è già in un altro verdetto: metti in uno solo tutte quelle pari.");
    }
  }
}

/** A cup is played wholly in stages. A league has its table first, and may have stages after it. */
export function hasLeague({ formula }) {
  return formula !== "cup";
}

export function maxTeamsOf(competition) {
  return hasLeague(competition) ? MAX_TEAMS : MAX_CUP_TEAMS;
}

function checkTeamsAndZones(fields, { addIssue }) {
  const { teamIds, penalties, exclusions, tieOrders, zones } = fields;
  const refuse = (path, message) => addIssue({ code: "custom", path, message });

  if (teamIds.length > maxTeamsOf(fields)) refuse(["teamIds"], TOO_MANY_TEAMS_MESSAGE);
  for (const [list, rules] of Object.entries({ penalties, exclusions })) {
    for (const [index, { teamId }] of rules.entries()) {
      if (!teamIds.includes(teamId)) refuse([list, index, "teamId"], NOT_LISTED_MESSAGE);
    }
  }
  for (const [index, order] of tieOrders.entries()) {
    if (order.teamIds.some((teamId) => !teamIds.includes(teamId))) {
      refuse(["tieOrders", index, "teamIds"], NOT_LISTED_MESSAGE);
    }
  }
  for (const [index, { from, to }] of zones.entries()) {
    if (zones.slice(0, index).some((earlier) => from <= earlier.to && earlier.from <= to)) {
      refuse(["zones", index, "from"], "Questa zona si sovrappone a un'altra.");
    }
  }
}

const fieldsSchema = z.object({
  name: requiredText("Nome", 80),
  category: categorySchema,
  level: z.enum(LEVELS, "Livello non riconosciuto.").nullable().default(null),
  province: optionalText("Provincia", 40),
  season: seasonSchema,
  formula: z.enum(["league", "cup"], "Scegli tra campionato e coppa.").default("league"),
  liveCovered: z.boolean("Indica se la competizione ha la diretta."),
  teamIds: z
    .array(idSchema)
    .max(MAX_CUP_TEAMS, TOO_MANY_TEAMS_MESSAGE)
    .refine(hasNoRepeats, "Una squadra è elencata due volte.")
    .default([]),
  matchLength: wholeNumber("Durata", 20, 120)
    .multipleOf(2, "La durata è la somma di due tempi uguali: serve un numero pari.")
    .nullable()
    .default(null),
  tieBreak: z
    .enum(["goalDifference", "headToHead"], "Scegli il criterio di parità.")
    .default("goalDifference"),
  leagueBanYellows: banYellowsSchema,
  cupBanYellows: banYellowsSchema,
  ...exceptionFields,
  zones: z.array(zoneSchema).max(MAX_ZONES, `Al massimo ${MAX_ZONES} zone.`).default([]),
});

export const competitionSchema = fieldsSchema
  .superRefine(checkTeamsAndZones)
  .superRefine(checkExceptions);

/** What a new competition holds besides its fields. `seriesId` stays the same across seasons. */
export function newCompetition(id, ownerId) {
  return { id, ownerId, seriesId: id, teamIds: [], archived: false, ...FIRST_VERSION };
}

/** A competition with its fields set. `teams` are the teams that `fields.teamIds` lists. */
export function competitionWith(competition, fields, teams) {
  const hosts = teams.filter((team) => team.ground);
  return {
    ...competition,
    ...fields,
    teams: Object.fromEntries(teams.map((team) => [team.id, teamSummaryOf(team, fields.season)])),
    grounds: Object.fromEntries(hosts.map((team) => [team.id, team.ground])),
    sortName: nameOrderOf(fields.name),
    ...searchFieldsOf({ names: [fields.name], qualifiers: qualifiersOf(fields) }),
  };
}

/** A competition with today's name, crest and ground of one of its teams. */
export function withTeamCopied(competition, team) {
  const teams = { ...competition.teams, [team.id]: teamSummaryOf(team, competition.season) };
  const { [team.id]: formerGround, ...grounds } = competition.grounds;
  if (team.ground) grounds[team.id] = team.ground;
  return { ...competition, teams, grounds };
}

/** A competition's teams by name, each with its id. */
export function entrantsOf({ teams }) {
  return Object.entries(teams)
    .map(([id, team]) => ({ ...team, id }))
    .sort((first, second) => compareNames(first.name, second.name));
}

/** A competition, or its fields, without the table's exceptions for teams that have left. */
export function withoutRulesOfLeavers(competition) {
  const isEntrant = (teamId) => competition.teamIds.includes(teamId);
  const isOfEntrant = ({ teamId }) => isEntrant(teamId);
  return {
    ...competition,
    penalties: competition.penalties.filter(isOfEntrant),
    exclusions: competition.exclusions.filter(isOfEntrant),
    tieOrders: competition.tieOrders
      .map((order) => ({ ...order, teamIds: order.teamIds.filter(isEntrant) }))
      .filter((order) => order.teamIds.length > 1),
  };
}

export function withoutTeam(competition, teamId) {
  const { [teamId]: leaver, ...teams } = competition.teams;
  const { [teamId]: leaversGround, ...grounds } = competition.grounds;
  const teamIds = competition.teamIds.filter((id) => id !== teamId);
  return withoutRulesOfLeavers({
    ...competition,
    teamIds,
    teams,
    grounds,
    ...versionAfter(competition),
  });
}

/** The part of a competition that each of its matches carries. The Calendar sorts by `listOrder`. */
export function competitionSummaryOf(competition) {
  const { name, category, season, seriesId, liveCovered } = competition;
  const matchLength = competition.matchLength ?? defaultMatchLength(category);
  const listOrder = listOrderOf(competition);
  return { name, category, season, seriesId, liveCovered, matchLength, listOrder };
}
