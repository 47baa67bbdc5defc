import { idSchema, z } from "../domain/schema.js";
import { planSchema } from "../domain/stages/plan.js";
import { expiry, ids, instant, texts } from "./fields.js";
import { storedMove } from "./matches.js";

const alert = z.strictObject({
  type: z.string(),
  eventId: z.string(),
  playerId: idSchema.optional(),
  revision: z.int().optional(),
  topics: texts,
  exceptTopics: texts.optional(),
  isQuiet: z.boolean().optional(),
  change: z.strictObject({ move: storedMove, matchCount: z.int(), today: z.iso.date() }).optional(),
});

export const storedMoveNote = z.strictObject({
  matchId: idSchema,
  revision: z.int(),
  kickoff: instant,
  topics: texts,
  move: storedMove,
  notedAt: instant,
});

export const storedAlertJob = z.strictObject({
  matchId: idSchema,
  revision: z.int(),
  position: z.int(),
  alert,
  queuedAt: instant,
  isStarted: z.boolean(),
  afterUserId: z.string().optional(),
  failedTokens: texts.optional(),
});

const claim = z.strictObject({
  subject: z.string(),
  fact: z.string().nullable(),
  scorerId: idSchema.nullable(),
  topics: texts,
  at: instant,
});

export const storedAlertLog = z.strictObject({
  busyUntil: instant,
  expiresAt: expiry,
  startedIds: texts.default([]),
  claims: z.array(claim).optional(),
});

export const storedStaleCopies = z.strictObject({
  kind: z.string(),
  id: idSchema,
  // A note that release 1.0.0 left has a `changeCount`, and no title or editor.
  changeCount: z.int().optional(),
  title: z.string().optional(),
  editorId: idSchema.optional(),
  progress: z.number().optional(),
  formerId: idSchema.optional(),
  mergeId: idSchema.optional(),
  competitionIds: z.array(idSchema).optional(),
  playerIds: z.array(idSchema).optional(),
  discardedPictureUrls: texts.optional(),
});

export const storedDiscardedFiles = z.strictObject({ pictureUrls: texts, keys: texts });

export const storedAcceptance = z.strictObject({
  editorId: idSchema,
  acceptedAt: instant,
  expiresAt: expiry,
  matchIds: z.array(idSchema).default([]),
  sanctionIds: ids.default([]),
  answerIds: ids.default([]),
  proposals: z.array(z.strictObject({ id: idSchema, matchId: idSchema })).default([]),
  spellings: z
    .array(z.strictObject({ clubId: idSchema, text: z.string(), matchId: idSchema.optional() }))
    .default([]),
  // Where a spreadsheet went, and what it made.
  competitionIds: ids.default([]),
  newCompetitionIds: ids.default([]),
  newTeamIds: ids.default([]),
  newGroundIds: ids.default([]),
  newMatchIds: ids.default([]),
  enteredTeams: z.array(z.strictObject({ competitionId: idSchema, teamId: idSchema })).default([]),
  draws: z
    .array(z.strictObject({ competitionId: idSchema, before: planSchema, after: planSchema }))
    .default([]),
});

export const storedDailyCount = z.strictObject({ count: z.int(), expiresAt: expiry });

export const storedDataFormat = z.strictObject({
  format: z.int(),
  progress: z
    .strictObject({ step: z.string(), afterPath: z.string().nullable(), startsAt: instant })
    .nullable(),
});
