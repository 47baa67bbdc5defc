import { hasNoRepeats, idSchema, optionalText, wholeNumber, z } from "../schema.js";
import { MAX_ADDED_TIME } from "./clock.js";
import { GOAL_TYPES, PLAY_TYPES } from "./events.js";
import { daySchema, fixtureSchema, timeSchema } from "./fixture.js";
import { SIDES } from "./sides.js";

const MAX_GOALS = 50;
export const MAX_STARTERS = 11;
const MAX_LISTED_PLAYERS = 30;
export const MAX_EVENTS = 250;
export const MAX_MINUTES_PLAYED = 120;

const optionalId = idSchema.nullable().default(null);

export const minuteSchema = wholeNumber("Minuto", 0, 130);
export const scoreSchema = wholeNumber("Gol", 0, MAX_GOALS);
export const minutesPlayedSchema = wholeNumber("Minuti giocati", 0, MAX_MINUTES_PLAYED);

export const eventSchema = z
  .object({
    type: z.enum(PLAY_TYPES, "Tipo di evento non riconosciuto."),
    teamId: z.string("Scegli la squadra.").pipe(idSchema),
    minute: minuteSchema.nullable().default(null),
    addedTime: wholeNumber("Recupero", 0, MAX_ADDED_TIME)
      .nullish()
      .transform((addedTime) => addedTime ?? 0),
    playerId: optionalId,
    playerOutId: optionalId,
  })
  .superRefine((event, { addIssue }) => {
    if (event.type !== "substitution") return;
    const refuse = (field, message) => addIssue({ code: "custom", path: [field], message });
    if (event.minute === null) refuse("minute", "Indica il minuto della sostituzione.");
    if (event.playerOutId === null) refuse("playerOutId", "Indica chi esce.");
    if (event.playerId === null) refuse("playerId", "Indica chi entra.");
    else if (event.playerId === event.playerOutId) {
      refuse("playerId", "Chi entra non può essere chi esce.");
    }
  })
  .transform((event) => (event.type === "substitution" ? event : { ...event, playerOutId: null }));

const listedPlayerSchema = z.object({
  playerId: idSchema,
  shirtNumber: wholeNumber("Numero di maglia", 1, 99).nullable().default(null),
  starter: z.boolean("Indica se il giocatore è titolare."),
});

export const lineupSchema = z.object({
  coach: optionalText("Allenatore", 80),
  players: z
    .array(listedPlayerSchema)
    .max(MAX_LISTED_PLAYERS, `Una distinta ha al massimo ${MAX_LISTED_PLAYERS} giocatori.`)
    .refine(
      (players) => hasNoRepeats(players.map(({ playerId }) => playerId)),
      "Un giocatore compare due volte in distinta.",
    )
    .refine(
      (players) => hasNoRepeats(players.map(({ shirtNumber }) => shirtNumber).filter(Boolean)),
      "Due giocatori hanno lo stesso numero di maglia.",
    )
    .refine(
      (players) => players.filter(({ starter }) => starter).length <= MAX_STARTERS,
      `I titolari sono al massimo ${MAX_STARTERS}.`,
    ),
});

export const refereeSchema = optionalText("Arbitro", 80);

// With `bothLose`, each side concedes the higher of the two scores and scores the lower.
export const awardSchema = z
  .object({ homeScore: scoreSchema, awayScore: scoreSchema, bothLose: z.boolean().default(false) })
  .refine(({ homeScore, awayScore, bothLose }) => !bothLose || homeScore !== awayScore, {
    path: ["awayScore"],
    error: "Una sconfitta per entrambe non può essere un pareggio.",
  });

const shootOutScoreSchema = wholeNumber("Rigori", 0, MAX_GOALS);

export const shootOutSchema = z
  .object({ homeScore: shootOutScoreSchema, awayScore: shootOutScoreSchema })
  .refine(({ homeScore, awayScore }) => homeScore !== awayScore, {
    path: ["awayScore"],
    error: "I rigori non possono finire in parità.",
  });

export const kickFields = {
  side: z.enum(SIDES, "Scegli la squadra."),
  number: wholeNumber("Rigore", 1, MAX_GOALS),
  isScored: z.boolean("Indica se il rigore è stato segnato."),
};

const scorersSchema = z
  .array(z.object({ type: z.enum(GOAL_TYPES).default("goal"), playerId: optionalId }))
  .max(MAX_GOALS, "Troppi marcatori.");

export const scorersBySideSchema = z.object({ home: scorersSchema, away: scorersSchema });

// The score that the owner agreed to, when a change of events moves a stated result.
const newResult = z.object({ homeScore: scoreSchema, awayScore: scoreSchema }).nullish();
const seenEventIds = z.array(idSchema).max(MAX_EVENTS, "Troppi eventi.").nullish();

// `id` is made by the phone, and `at` is the instant of the tap.
function command(type, fields = {}) {
  const at = z.int("Orario non valido.").positive("Orario non valido.").nullish();
  return z.object({ type: z.literal(type), id: idSchema.max(64), at, ...fields });
}

export const commandSchema = z.discriminatedUnion(
  "type",
  [
    command("start"),
    command("endFirstHalf"),
    command("startSecondHalf"),
    command("endRegularTime"),
    command("startExtraTime"),
    command("endFirstExtraHalf"),
    command("startSecondExtraHalf"),
    command("startShootOut"),
    command("addKick", kickFields),
    command("finish", { endMinute: minuteSchema.nullish() }),
    command("setClock", { minute: minuteSchema }),
    command("suspend"),
    command("resume"),
    command("addEvent", { event: eventSchema, seenEventIds, newResult }),
    command("editEvent", {
      eventId: idSchema,
      event: eventSchema,
      base: eventSchema.nullish(),
      newResult,
    }),
    command("removeEvent", { eventId: idSchema, newResult }),
    command("settleDoubledEvent", { eventId: idSchema, isSameEvent: z.boolean(), newResult }),
    command("recordResult", {
      homeScore: scoreSchema,
      awayScore: scoreSchema,
      scorers: scorersBySideSchema.nullish(),
      extraTime: z.boolean().nullish(),
      shootOut: shootOutSchema.nullish(),
      seenResult: z.string().max(400, "Risultato non valido.").nullish(),
      // Home and away as the sender saw them. A bracket may change them while a proposal waits.
      teamIds: z.array(idSchema).length(2, "Una partita ha due squadre.").nullish(),
    }),
    command("award", { awarded: awardSchema.nullable() }),
    command("reopen"),
    command("close"),
    command("takeBack"),
    command("postpone"),
    command("undoPostponement"),
    command("reschedule", { day: daySchema, time: timeSchema, fromStart: z.boolean().nullish() }),
    command("move", { day: daySchema, time: timeSchema, venue: fixtureSchema.shape.venue }),
    command("setLineup", {
      side: z.enum(SIDES),
      lineup: lineupSchema,
      base: lineupSchema.nullish(),
    }),
    command("setReferee", { referee: refereeSchema }),
    command("overrideMinutes", { playerId: idSchema, minutes: minutesPlayedSchema.nullable() }),
  ],
  "Operazione non riconosciuta.",
);

/** The players whose summaries a command needs. */
export function playerIdsNamedBy({ event, lineup, scorers }) {
  const entries = [...(lineup?.players ?? []), ...(scorers?.home ?? []), ...(scorers?.away ?? [])];
  const ids = [event?.playerId, event?.playerOutId, ...entries.map(({ playerId }) => playerId)];
  return ids.filter(Boolean);
}
