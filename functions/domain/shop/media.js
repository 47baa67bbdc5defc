import { hasNoRepeats, idSchema, z } from "../schema.js";
import { DAY, HOUR, MINUTE } from "../time.js";
import { CONSUMABLES } from "./products.js";

export const MEGABYTE = 1000 * 1000;
export const GIGABYTE = 1000 * MEGABYTE;

export const MAX_ITEMS_AT_ONCE = 100;

/** Long enough for a parent's approval, or for paying in cash at a shop. */
export const ORDER_LIFETIME = 3 * DAY;

/** How long a signed address works. The player renews a video's when it runs out. */
export const ADDRESS_LIFETIMES = {
  upload: 15 * MINUTE,
  part: HOUR,
  photo: 5 * MINUTE,
  video: HOUR,
};

const PICTURE_LIMIT = { bytes: 50 * MEGABYTE, message: "La foto supera il limite di 50 MB." };
const VIDEO_LIMIT = { bytes: 20 * GIGABYTE, message: "Il video supera il limite di 20 GB." };

// S3 wants parts of at least 5 MiB. A cut costs one part, and a phone holds one in memory.
export const PART_SIZE = 8 * 1024 * 1024;

/** The parts in which a video of this size is sent and copied, as `{ number, start, length }`. */
export function partsOf(size) {
  return Array.from({ length: Math.ceil(size / PART_SIZE) }, (unused, index) => {
    const start = index * PART_SIZE;
    return { number: index + 1, start, length: Math.min(PART_SIZE, size - start) };
  });
}

/**
 * `targetId` is the match of a photo or video, the club of a crest, or the player of a photo.
 * `pickedAt` gives a photo its place in the gallery, and its `md5` spares sending a repeat.
 */
export const uploadSchema = z
  .object({
    id: idSchema,
    kind: z.enum(["photo", "video", "crest", "playerPhoto"], "Tipo di file non riconosciuto."),
    targetId: idSchema,
    size: z.int("Manca la dimensione del file.").min(1, "Il file è vuoto."),
    hasConsent: z.boolean().nullish(),
    pickedAt: z.int().positive().nullish(),
    md5: z.string().length(32).nullish(),
    isReplacement: z.boolean().nullish(),
  })
  .superRefine(({ kind, size, hasConsent }, check) => {
    const { bytes, message } = kind === "video" ? VIDEO_LIMIT : PICTURE_LIMIT;
    if (size > bytes) check.addIssue(message);
    if (kind !== "crest" && !hasConsent) {
      check.addIssue("Conferma di avere le liberatorie delle persone ritratte.");
    }
  });

export const mediaIdsSchema = z
  .array(idSchema, "Scegli almeno una foto o un video.")
  .min(1, "Scegli almeno una foto o un video.")
  .max(MAX_ITEMS_AT_ONCE, `Al massimo ${MAX_ITEMS_AT_ONCE} foto alla volta.`)
  .refine(hasNoRepeats, "Hai scelto due volte la stessa foto.");

export function consumableOf(productId) {
  return CONSUMABLES.find((product) => product.id === productId) ?? null;
}

const productIdSchema = z.enum(
  CONSUMABLES.map((product) => product.id),
  "Questo prodotto non è in vendita.",
);

export const orderSchema = z.object({
  matchId: idSchema,
  productId: productIdSchema,
  mediaIds: mediaIdsSchema,
});

export function isNotRefunded(purchase) {
  return purchase.refundedAt === null;
}
