import { competitionSchema, exclusionReasonSchema } from "../domain/competitions/competition.js";
import {
  awardSchema,
  kickFields,
  lineupSchema,
  minutesPlayedSchema,
  refereeSchema,
} from "../domain/match/commandSchema.js";
import { updateSchema } from "../domain/match/commentary.js";
import { assigneesSchema } from "../domain/match/coverage.js";
import { PLAY_TYPES, WHISTLE_TYPES } from "../domain/match/events.js";
import { stageFixtureSchema, daySchema, timeSchema } from "../domain/match/fixture.js";
import { ratingCommentsSchema, ratingsSchema } from "../domain/match/rating.js";
import { SIDES } from "../domain/match/sides.js";
import { STATUSES, UNDER_WAY_STATUSES } from "../domain/match/status.js";
import { matchTieSchema } from "../domain/match/tie.js";
import { playerSchema } from "../domain/players/player.js";
import { PROPOSAL_KINDS, PROPOSAL_STATUSES, proposalSchema } from "../domain/proposals/proposal.js";
import { idSchema, z } from "../domain/schema.js";
import { groundSummary, teamSummary } from "./entities.js";
import { flag, ids, instant, orNull, versionFields } from "./fields.js";

const status = z.enum(STATUSES);
const period = z.literal([1, 2, 3, 4]);
const count = z.int().nonnegative();
const clock = z.strictObject({ period, startedAt: instant, stoppedAt: orNull(instant) });

const event = z.strictObject({
  id: idSchema,
  type: z.enum([...PLAY_TYPES, ...WHISTLE_TYPES]),
  minute: orNull(count),
  addedTime: count.default(0),
  teamId: idSchema.nullable(),
  playerId: orNull(idSchema),
  playerOutId: orNull(idSchema),
  period: period.nullable(),
  clockBefore: clock.nullish(),
  endedEarly: z.boolean().optional(),
  happenedAt: instant,
  createdBy: idSchema,
  createdAt: instant,
});

const shootOut = z.strictObject({
  homeScore: count,
  awayScore: count,
  kicks: z.array(z.strictObject({ id: idSchema, ...kickFields })),
});

const commentary = z.strictObject({ count, version: count });

const latestEvent = event
  .pick({ id: true, type: true, minute: true, addedTime: true, teamId: true, playerId: true })
  .extend({ playerName: orNull(z.string()), secondYellow: flag });

const competitionSummary = z.strictObject({
  name: z.string(),
  category: competitionSchema.shape.category,
  season: competitionSchema.shape.season,
  seriesId: idSchema,
  liveCovered: z.boolean(),
  matchLength: count,
  listOrder: z.string(),
});

const stageSummary = z.strictObject({
  id: idSchema,
  name: z.string(),
  round: z.string(),
  followsLeague: z.boolean(),
  group: z.strictObject({ id: idSchema, name: z.string(), meeting: count }).nullable(),
});

export const storedMove = z.strictObject({
  when: z.strictObject({ status, day: daySchema, time: timeSchema }).nullable(),
  place: z.string().nullable(),
});

// Null is the empty value of a score and a clock only until the match is played.
function checkPlayedFields(match, { addIssue }) {
  const statusOnPitch = match.awarded?.statusBefore ?? match.status;
  const isUnderWay = UNDER_WAY_STATUSES.includes(statusOnPitch);
  const needed = [];
  if (isUnderWay || statusOnPitch === "finished") needed.push("homeScore", "awayScore");
  if (isUnderWay) needed.push("clock");

  for (const field of needed) {
    if (match[field] === null) addIssue({ code: "custom", path: [field] });
  }
}

export const storedMatch = z
  .strictObject({
    id: idSchema,
    ...stageFixtureSchema.shape,
    ...versionFields,
    stage: stageSummary.optional(),
    tie: matchTieSchema.optional(),
    kickoff: instant,
    isRecovery: flag,
    movedFrom: storedMove.optional(),
    voidReason: orNull(exclusionReasonSchema),
    competition: competitionSummary,
    teamIds: ids,
    homeTeam: teamSummary,
    awayTeam: teamSummary,
    ground: orNull(groundSummary),
    competitionOwnerId: idSchema,
    ownerId: idSchema,
    reportOwnerId: idSchema,
    mediaOwnerId: idSchema,
    editorIds: ids,
    status,
    homeScore: orNull(count),
    awayScore: orNull(count),
    extraTime: z.boolean().optional(),
    shootOut: shootOut.optional(),
    awarded: orNull(z.strictObject({ ...awardSchema.shape, statusBefore: status })),
    clock: orNull(clock),
    reopened: flag,
    commentary: commentary.optional(),
    latestEvents: z.array(latestEvent).default([]),
    reportPublishedAt: orNull(instant),
    reportCorrectedAt: orNull(instant),
    photosPublishedAt: instant.optional(),
    hasLineups: flag,
    hasRatings: flag,
    lineupTeamIds: ids.default([]),
  })
  .superRefine(checkPlayedFields);

const playerSummary = z.strictObject({
  name: z.string(),
  birthYear: playerSchema.shape.birthYear,
  position: playerSchema.shape.position,
});

const someFields = z.record(z.string(), z.unknown());
const changedPart = z.strictObject({
  match: someFields,
  record: someFields,
  events: z.array(event.extend({ position: count })),
});

const change = z.strictObject({
  revision: count,
  editorId: idSchema.nullable(),
  at: instant,
  cause: z.enum(["restore", "proposal", "agreement", "bracket", "inbox"]).nullable(),
  acceptanceId: idSchema.optional(),
  before: changedPart,
  after: changedPart,
});

export const storedMatchChange = change.extend({ matchId: idSchema });
export const storedMatchRevision = z.strictObject({ matchId: idSchema, revision: count });

export const storedMatchRecord = z.strictObject({
  events: z.array(event).default([]),
  doubledEvents: z.array(event.extend({ twinId: idSchema })).default([]),
  lineups: z.strictObject({ home: orNull(lineupSchema), away: orNull(lineupSchema) }).prefault({}),
  referee: refereeSchema,
  minutesOverrides: z.record(idSchema, minutesPlayedSchema).default({}),
  ratings: ratingsSchema.default({}),
  ratingComments: ratingCommentsSchema.optional(),
  commentaries: z.record(idSchema, commentary).optional(),
  postponedFrom: z.strictObject({ day: daySchema, time: timeSchema, isRecovery: flag }).nullish(),
  people: z.record(idSchema, playerSummary).default({}),
  playerIds: ids.default([]),
  handledIds: ids.default([]),
  revision: z.int().positive().default(1),
  unfiledChanges: z.array(change).default([]),
});

export const storedCommentary = z.strictObject({
  matchId: idSchema,
  updates: z.array(z.strictObject({ id: idSchema, kickoffId: idSchema, ...updateSchema.shape })),
  handledIds: ids,
});

export const storedCoverage = z.strictObject({ assignees: assigneesSchema.default({}) });

export const storedProposal = z.strictObject({
  ...proposalSchema.shape,
  kind: z.enum([...PROPOSAL_KINDS, "club"]),
  club: z
    .strictObject({
      senderName: z.string(),
      sides: z.array(z.enum(SIDES)),
      teamIds: ids,
      sentIds: ids,
    })
    .optional(),
  id: idSchema,
  newPlayers: z.array(z.strictObject({ id: idSchema, fields: playerSchema.nullable() })),
  senderId: idSchema,
  readerIds: ids,
  sentAt: instant,
  status: z.enum(PROPOSAL_STATUSES),
  decidedBy: orNull(idSchema),
  decidedAt: orNull(instant),
});
