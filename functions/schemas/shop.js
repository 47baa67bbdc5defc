import { daySchema } from "../domain/match/fixture.js";
import { idSchema, z } from "../domain/schema.js";
import { mediaIdsSchema, uploadSchema } from "../domain/shop/media.js";
import { PRODUCT_IDS } from "../domain/shop/products.js";
import { expiry, ids, instant, orNull } from "./fields.js";

const productId = z.enum(PRODUCT_IDS);
const purchaseState = z.enum(["pending", "active", "grace", "hold", "expired", "refunded"]);
const mediaKind = z.enum(["photo", "video"]);

// Null once the account is deleted.
const buyerId = idSchema.nullable();

// Null never ends, so it is no value to assume.
const expiresAt = instant.nullable();

const grant = z.strictObject({
  planId: z.string(),
  expiresAt,
  store: idSchema.optional(),
  state: purchaseState.optional(),
  willRenew: z.boolean().optional(),
  isSandbox: z.boolean().optional(),
});

export const storedEntitlement = z.strictObject({
  userId: idSchema,
  grants: z.record(z.string(), grant),
  active: z.boolean(),
  planId: z.string(),
  expiresAt,
});

export const storedCheckout = z.strictObject({
  userId: idSchema,
  productId,
  orderId: idSchema.nullable(),
  createdAt: instant,
  expiresAt: expiry,
});

export const storedReceipt = z.strictObject({
  store: idSchema,
  purchaseId: z.string(),
  previousId: orNull(z.string()),
  checkoutId: orNull(z.string()),
  productId,
  userId: buyerId,
  orderId: idSchema.nullable(),
  state: purchaseState,
  expiresAt,
  willRenew: z.boolean(),
  isSandbox: z.boolean(),
  isVoided: z.boolean(),
  checkedAt: instant,
  recheckAt: instant.nullable(),
  createdAt: instant,
});

export const storedMediaItem = z.strictObject({
  id: idSchema,
  matchId: idSchema,
  kind: mediaKind,
  productId,
  previewUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  size: z.int(),
  width: z.int().optional(),
  height: z.int().optional(),
  duration: z.number().nullish(),
  createdAt: instant,
});

export const storedMediaOriginal = z.strictObject({
  matchId: idSchema,
  kind: mediaKind,
  key: z.string(),
  consent: z.strictObject({ confirmedBy: idSchema, confirmedAt: instant }),
});

export const storedMediaUpload = z.strictObject({
  kind: uploadSchema.shape.kind,
  targetId: idSchema,
  size: uploadSchema.shape.size,
  ownerId: idSchema,
  isReplacement: z.boolean(),
  partsId: z.string().nullable(),
  mediaId: idSchema.nullable(),
  isFinished: z.boolean(),
  pickedAt: instant,
  createdAt: instant,
  keptUntil: instant,
});

export const storedRemovedPhoto = z.strictObject({ removedAt: instant });

export const storedUnhashedPhoto = z.strictObject({ matchId: idSchema, size: z.int() });

export const storedUncheckedVideo = z.strictObject({ key: z.string() });

const named = z.strictObject({ name: z.string() });

const matchHeading = z.strictObject({
  day: daySchema,
  competition: named,
  homeTeam: named,
  awayTeam: named,
});

export const storedMediaOrder = z.strictObject({
  userId: idSchema,
  matchId: idSchema,
  match: matchHeading,
  productId,
  mediaIds: mediaIdsSchema,
  createdAt: instant,
  expiresAt: expiry,
});

const paid = z.strictObject({
  userId: buyerId,
  productId,
  transactionId: z.string(),
  isSandbox: z.boolean(),
  createdAt: instant,
  refundedAt: instant.nullable(),
});

export const storedPurchase = paid.extend({
  orderId: idSchema.nullable(),
  matchId: idSchema,
  match: matchHeading,
  mediaIds: ids,
  items: z.array(storedMediaItem),
});

export const storedCredit = paid.extend({
  reason: z.enum(["noOrder", "offSale", "alreadyOwned", "takedown"]),
  removed: z.strictObject({ mediaId: idSchema, matchId: idSchema, match: matchHeading }).optional(),
});
