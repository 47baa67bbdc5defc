import { ALERT_KINDS } from "../domain/alerts/follow.js";
import { idSchema, z } from "../domain/schema.js";
import { expiry, ids, instant, texts } from "./fields.js";

const role = z.enum(["editor", "reader"]);
const platform = z.enum(["android", "ios"]);

export const storedRole = z.strictObject({
  role,
  claimedRole: role.optional(),
  email: z.string(),
  displayName: z.string(),
  // The clubs of which a reader is a correspondent.
  clubIds: ids.optional(),
});

export const storedInvitation = z.strictObject({
  id: idSchema,
  clubId: idSchema,
  code: z.string(),
  usedBy: z.string().nullable(),
  expiresAt: expiry,
});

export const storedGuestPass = z.strictObject({ secret: idSchema, expiresAt: expiry });

export const storedTombstone = z.strictObject({ expiresAt: expiry });

// A phone writes its own, so firestore.rules checks the same fields.
export const storedUser = z.strictObject({
  email: z.string(),
  displayName: z.string(),
  createdAt: instant,
});

export const storedFollow = z.strictObject({
  userId: idSchema,
  targetType: z.enum(["competition", "team", "player"]),
  targetId: idSchema,
  topics: texts,
  notify: z.record(z.enum(ALERT_KINDS), z.boolean()),
  // The merges that moved it here, or joined another follow to it, by id.
  merges: z.record(idSchema, z.enum(["moved", "joined"])).optional(),
  createdAt: instant,
});

export const storedPushToken = z.strictObject({ userId: idSchema, platform });

export const storedPhoneList = z.strictObject({
  phones: z.array(z.strictObject({ token: z.string(), platform })),
});
