import { competitionSummaryOf, hasLeague } from "../competitions/competition.js";
import { invalidInput } from "../refusal.js";
import { idSchema, optionalText, wholeNumber, z } from "../schema.js";
import { nameKey } from "../search.js";
import { chosenGroundSchema } from "../teams/ground.js";
import { kickoffOf } from "../time.js";
import { FIRST_VERSION } from "../versioning.js";

const PLACE_FIELDS = ["homeTeamId", "groundId", "venue"];
const DAY_MESSAGE = "Scegli una data valida.";
const TIME_MESSAGE = "Scrivi l'orario come 15:30.";

export const daySchema = z.iso.date(DAY_MESSAGE).regex(/^(19|20)/, DAY_MESSAGE);
export const timeSchema = z
  .string(TIME_MESSAGE)
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME_MESSAGE)
  .nullable()
  .default(null);
export const matchdaySchema = wholeNumber("Giornata", 1, 80);

/** A matchday of a league, or of one of the stages that follow it. */
export const anyMatchdaySchema = wholeNumber("Giornata", 1, 999);

export const fixtureSchema = z
  .object({
    competitionId: z.string("Scegli una competizione.").pipe(idSchema),
    matchday: matchdaySchema,
    day: daySchema,
    time: timeSchema,
    homeTeamId: z.string("Scegli la squadra di casa.").pipe(idSchema),
    awayTeamId: z.string("Scegli la squadra ospite.").pipe(idSchema),
    groundId: chosenGroundSchema,
    venue: optionalText("Campo", 120),
  })
  .refine((fixture) => fixture.homeTeamId !== fixture.awayTeamId, {
    path: ["awayTeamId"],
    error: "Una squadra non può giocare contro sé stessa.",
  });

export const stageFixtureSchema = fixtureSchema.safeExtend({ matchday: anyMatchdaySchema });

export const NOT_PLAYED = {
  status: "scheduled",
  homeScore: null,
  awayScore: null,
  awarded: null,
  clock: null,
  reopened: false,
  latestEvents: [],
  reportPublishedAt: null,
  reportCorrectedAt: null,
};

/** Who owns a match's competition and its three parts. Editors list their matches by `editorIds`. */
export function matchOwnersOf(competitionOwnerId, { ownerId, reportOwnerId, mediaOwnerId } = {}) {
  const owners = {
    ownerId: ownerId ?? competitionOwnerId,
    reportOwnerId: reportOwnerId ?? competitionOwnerId,
    mediaOwnerId: mediaOwnerId ?? competitionOwnerId,
  };
  const editorIds = [...new Set([competitionOwnerId, ...Object.values(owners)])];
  return { competitionOwnerId, ...owners, editorIds };
}

/** The owners of a match of a competition: the season's, but for what its `coverage` says. */
export function ownersIn(competition, coverage) {
  return matchOwnersOf(competition.ownerId, { ...competition.assignees, ...coverage?.assignees });
}

/** What a new match holds besides its fixture. */
export function newMatch(id, competition) {
  return {
    id,
    ...NOT_PLAYED,
    ...ownersIn(competition),
    ...FIRST_VERSION,
    groundId: null,
    venue: null,
    ground: null,
    isRecovery: false,
    hasLineups: false,
    hasRatings: false,
    lineupTeamIds: [],
  };
}

/** `time` is null while the kick-off has only a day. */
export function kickoffFieldsOf({ day, time }) {
  return { day, time, kickoff: kickoffOf(day, time) };
}

/** Why a match counts for nobody, "withdrawn" or "outOfRanking"; else null. */
export function voidReasonOf({ homeTeamId, awayTeamId }, { exclusions }) {
  const reasons = exclusions
    .filter(({ teamId }) => teamId === homeTeamId || teamId === awayTeamId)
    .map(({ reason }) => reason);
  return reasons.includes("withdrawn") ? "withdrawn" : (reasons[0] ?? null);
}

/**
 * A match keeps a ground that was chosen for it, or on which it was played. Any other is at its
 * home team's, unless its `venue` names some other place.
 */
export function groundOf(match, { grounds }) {
  const isPlayed = typeof match.homeScore === "number";
  if (match.ground && (match.groundId || isPlayed)) return match.ground;

  const usual = grounds[match.homeTeamId] ?? null;
  if (match.ground || !usual) return usual;
  const isAtUsual = match.venue ? nameKey(match.venue) === nameKey(usual.name) : !isPlayed;
  return isAtUsual ? usual : null;
}

/** What a match repeats of its competition. A stage has exclusions of its own. */
export function copiedInto(match, competition) {
  return {
    competition: competitionSummaryOf(competition),
    homeTeam: competition.teams[match.homeTeamId] ?? match.homeTeam,
    awayTeam: competition.teams[match.awayTeamId] ?? match.awayTeam,
    ground: groundOf(match, competition),
    voidReason: match.stage ? match.voidReason : voidReasonOf(match, competition),
  };
}

/** A match with some fields changed. A `fixture` that gives a new `groundId` has its `ground` too. */
function moved(match, fixture) {
  const changed = { ...match, ...fixture };
  const staysPut = PLACE_FIELDS.every((field) => changed[field] === match[field]);
  return staysPut || changed.groundId ? changed : { ...changed, ground: null };
}

export function matchWith(match, fixture, competition) {
  const changed = moved(match, fixture);
  if (!changed.stage && !hasLeague(competition)) {
    throw invalidInput("Le partite di una coppa nascono dal sorteggio: inseriscilo in «Fasi».");
  }
  for (const field of ["homeTeamId", "awayTeamId"]) {
    if (!competition.teamIds.includes(fixture[field])) {
      throw invalidInput("La squadra non è iscritta a questa competizione.", field);
    }
  }
  return {
    ...changed,
    ...kickoffFieldsOf(fixture),
    ...copiedInto(changed, competition),
    teamIds: [fixture.homeTeamId, fixture.awayTeamId],
  };
}
