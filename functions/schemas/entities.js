import { competitionSchema } from "../domain/competitions/competition.js";
import { assigneesSchema } from "../domain/match/coverage.js";
import { playerSchema, positionSchema } from "../domain/players/player.js";
import { idSchema, seasonSchema, z } from "../domain/schema.js";
import { planSchema } from "../domain/stages/plan.js";
import { categorySchema } from "../domain/teams/categories.js";
import { clubSchema } from "../domain/teams/club.js";
import { groundSchema } from "../domain/teams/ground.js";
import { teamSchema } from "../domain/teams/team.js";
import { flag, ids, orNull, texts, versionFields } from "./fields.js";

const entityFields = {
  id: idSchema,
  ownerId: idSchema,
  archived: flag,
  sortName: z.string(),
  ...versionFields,
};

const searchFields = { searchTerms: texts, searchWords: z.record(z.string(), z.literal(true)) };

const duplicateFields = {
  likenessKeys: texts.default([]),
  isCompared: flag,
  // The players or teams that were merged into this one.
  mergedIds: ids.optional(),
};

export const groundSummary = z.strictObject({
  id: idSchema,
  ...groundSchema.omit({ note: true }).shape,
});

export const teamSummary = z.strictObject({
  name: z.string(),
  shortName: z.string(),
  crestUrl: orNull(z.string()),
});

export const storedCompetition = z.strictObject({
  ...entityFields,
  ...competitionSchema.shape,
  seriesId: idSchema,
  teamIds: ids,
  teams: z.record(idSchema, teamSummary),
  grounds: z.record(idSchema, groundSummary).default({}),
  ...searchFields,
  // From its plan, once it has one.
  stageNames: texts.optional(),
  assignees: assigneesSchema.optional(),
  agreedResultsAllowedBy: idSchema.nullish(),
});

export const storedStagePlan = z.strictObject({
  ...planSchema.shape,
  // No default: a plan that had lost its stages would delete their matches.
  stages: planSchema.shape.stages.unwrap(),
  ...versionFields,
});

export const storedGround = z.strictObject({
  ...entityFields,
  ...groundSchema.shape,
  ...searchFields,
});

export const storedClub = z.strictObject({
  ...entityFields,
  ...clubSchema.shape,
  crestUrl: orNull(z.string()),
  ground: orNull(groundSummary),
  ...searchFields,
});

const teamNames = { name: z.string(), shortName: orNull(z.string()) };

export const storedTeam = z.strictObject({
  ...entityFields,
  ...teamSchema.shape,
  ...teamNames,
  formerNames: z.array(z.strictObject({ ...teamNames, lastSeason: seasonSchema })).default([]),
  ...duplicateFields,
  distinctFrom: ids.optional(),
  competitionIds: ids,
  crestUrl: orNull(z.string()),
  ground: orNull(groundSummary),
  ...searchFields,
});

const playerFacts = z.record(z.string(), z.union([z.string(), z.int(), z.boolean(), z.null()]));

const acceptedChange = z.strictObject({
  acceptanceId: idSchema,
  before: playerFacts,
  after: playerFacts,
  newAliases: ids,
});

export const storedPlayer = z.strictObject({
  ...entityFields,
  ...playerSchema.shape,
  teamName: z.string(),
  clubId: orNull(idSchema),
  category: categorySchema,
  photoUrl: orNull(z.string()),
  // No default: a guess could publish a minor's name.
  hidden: z.boolean(),
  // The look-alikes who, an editor has said, are somebody else.
  distinctFrom: ids.default([]),
  ...duplicateFields,
  aliases: ids.default([]),
  hasGuessableId: flag,
  importedInto: idSchema.optional(),
  // The position that a spreadsheet last gave.
  importedPosition: positionSchema.nullish(),
  // The inbox's acceptances that made or changed the player, and what each changed.
  acceptanceIds: ids.optional(),
  acceptedChanges: z.array(acceptedChange).optional(),
  movedUpFor: seasonSchema.optional(),
});

export const storedPlayerAlias = z.strictObject({ playerId: idSchema });
