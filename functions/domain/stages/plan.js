import { checkExceptions, exceptionFields, MAX_TEAMS } from "../competitions/competition.js";
import { daySchema, timeSchema } from "../match/fixture.js";
import { tieRulesSchema } from "../match/tie.js";
import { idSchema, requiredText, wholeNumber, z } from "../schema.js";

const MAX_STAGES = 8;
const MAX_ROUNDS = 20;
const MAX_TIES = 128;
const MAX_GROUPS = 85;
export const MAX_GROUP_SIZE = 20;

const SIDE_MESSAGE = "Scegli chi gioca.";

/** Who plays in a tie or a group. A place with no `groupId` is one in the league's table. */
const sideSchema = z.discriminatedUnion(
  "type",
  [
    z.object({ type: z.literal("team"), teamId: idSchema }),
    z.object({
      type: z.literal("place"),
      place: wholeNumber("Posizione", 1, MAX_TEAMS),
      groupId: idSchema.nullable().default(null),
    }),
    z.object({ type: z.enum(["winner", "loser"]), tieId: idSchema }),
  ],
  SIDE_MESSAGE,
);

// The teams that the owner chose to keep, when a correction would have replaced them.
const keptTeamIds = z.array(idSchema).min(2).max(MAX_GROUP_SIZE).nullable().default(null);
const dateSchema = z.object({ day: daySchema.nullable().default(null), time: timeSchema });

const tieSchema = z.object({
  id: idSchema,
  sides: z.array(sideSchema).length(2, "Una sfida ha due squadre."),
  keptTeamIds,
  awardedTo: idSchema.nullable().default(null),
});

export const legDatesSchema = z
  .array(dateSchema)
  .max(2)
  .refine(([first, second]) => !second?.day || (first.day !== null && first.day <= second.day), {
    path: [1, "day"],
    error: "Il ritorno viene dopo l'andata.",
  });

/** With `pointsGap`, the "forbice", a side that is so many points ahead goes through unplayed. */
export const roundSchema = z.object({
  id: idSchema,
  name: requiredText("Nome del turno", 40),
  rules: tieRulesSchema,
  host: z.enum(["firstSide", "betterPlaced"]).default("firstSide"),
  pointsGap: wholeNumber("Forbice", 1, 99).nullable().default(null),
  dates: legDatesSchema.default([]),
  ties: z
    .array(tieSchema)
    .min(1, "Aggiungi almeno una sfida.")
    .max(MAX_TIES, `Un turno ha al massimo ${MAX_TIES} sfide.`),
});

const stageFields = { id: idSchema, name: requiredText("Nome della fase", 40) };

const knockOutSchema = z.object({
  ...stageFields,
  kind: z.literal("knockOut"),
  zone: z.enum(["playoff", "playout"]).nullable().default(null),
  rounds: z
    .array(roundSchema)
    .min(1, "Aggiungi almeno un turno.")
    .max(MAX_ROUNDS, `Una fase ha al massimo ${MAX_ROUNDS} turni.`),
});

const groupSchema = z.object({
  id: idSchema,
  name: requiredText("Nome del girone", 40),
  sides: z
    .array(sideSchema)
    .min(2, "Un girone ha almeno due squadre.")
    .max(MAX_GROUP_SIZE, `Un girone ha al massimo ${MAX_GROUP_SIZE} squadre.`),
  keptTeamIds,
});

// A table gives its places once all have met all `meetings` times, or its owner says that it `isFinal`.
const isFinal = z.boolean().default(false);

export const groupStageSchema = z
  .object({
    ...stageFields,
    kind: z.literal("groups"),
    meetings: z.literal([1, 2], "Scegli tra sola andata e andata e ritorno.").default(1),
    isFinal,
    dates: z
      .array(dateSchema)
      .max(2 * MAX_GROUP_SIZE)
      .default([]),
    groups: z
      .array(groupSchema)
      .min(1, "Aggiungi almeno un girone.")
      .max(MAX_GROUPS, `Una fase ha al massimo ${MAX_GROUPS} gironi.`),
    ...exceptionFields,
  })
  .superRefine(checkExceptions);

/** All that a competition plays besides its league, in order. */
export const planSchema = z.object({
  league: z.object({ meetings: wholeNumber("Incontri", 1, 4).default(2), isFinal }).prefault({}),
  stages: z
    .array(z.discriminatedUnion("kind", [knockOutSchema, groupStageSchema]))
    .max(MAX_STAGES, `Una competizione ha al massimo ${MAX_STAGES} fasi.`)
    .default([]),
});

/** A stored plan without its version. */
export function planOf({ league, stages }) {
  return { league, stages };
}

/** A plan's ties and groups in order, each with its `stage`, and a tie with its `round`. */
export function contestsOf({ stages }) {
  return stages.flatMap((stage) => {
    if (stage.kind === "groups") return stage.groups.map((group) => ({ ...group, stage }));
    return stage.rounds.flatMap((round) => round.ties.map((tie) => ({ ...tie, stage, round })));
  });
}

/** What two equal sides share. */
export function sideKeyOf({ type, teamId, tieId, groupId, place }) {
  return [type, teamId, tieId, groupId, place].filter(Boolean).join(" ");
}

/** `items` with `item` in place of the one with its id, or else at the end. */
export function withItem(items, item) {
  if (!items.some(({ id }) => id === item.id)) return [...items, item];
  return items.map((other) => (other.id === item.id ? item : other));
}

/** The stages with some fields of one tie or group changed. */
export function withContest(stages, id, changes) {
  const changeIn = (contests) =>
    contests.map((contest) => (contest.id === id ? { ...contest, ...changes } : contest));
  return stages.map((stage) => {
    if (stage.kind === "groups") return { ...stage, groups: changeIn(stage.groups) };
    const rounds = stage.rounds.map((round) => ({ ...round, ties: changeIn(round.ties) }));
    return { ...stage, rounds };
  });
}

export function plannedDaysOf({ stages }) {
  const rounds = stages.flatMap((stage) => stage.rounds ?? []);
  const dates = [...stages, ...rounds].flatMap((part) => part.dates ?? []);
  return dates.map(({ day }) => day).filter(Boolean);
}
