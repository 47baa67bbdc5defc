import { idSchema, z } from "../domain/schema.js";
import { storedClub, storedPlayer, storedTeam } from "./entities.js";
import { expiry, ids, instant, orNull, texts } from "./fields.js";
import { storedTeamAnalysis } from "./writing.js";

const kind = z.enum(["player", "team"]);

export const storedMerge = z.strictObject({
  id: idSchema,
  kind,
  keptId: idSchema,
  // The player or team that the merge deleted, as it was.
  gone: z.union([storedPlayer, storedTeam]),
  // `keptId`, and every id that `gone` answered to.
  ids,
  mergedAt: instant,
  undoneAt: orNull(instant),
  expiresAt: expiry,
  // What a player brought.
  matchIds: ids.optional(),
  columnIds: ids.optional(),
  filledFields: texts.optional(),
  // What a team brought.
  playerIds: ids.optional(),
  club: storedClub.optional(),
  analysis: storedTeamAnalysis.nullish(),
  correspondents: z.record(idSchema, z.enum(["moved", "joined"])).optional(),
  addedSpelling: z.string().nullish(),
});

export const storedLikelyPair = z.strictObject({ kind, ids, editorIds: ids });

export const storedHandOverRequest = z.strictObject({
  kind,
  recordId: idSchema,
  askerId: idSchema,
  ownerId: idSchema,
  isDeclined: z.boolean(),
  expiresAt: expiry,
});
