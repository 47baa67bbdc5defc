import { notAllowed, notFound } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { ADDRESS_LIFETIMES } from "../../domain/shop/media.js";
import { dataOf } from "../../lib/documents.js";
import { requireEditor, requireUser } from "../../lib/guards.js";
import { thumbnailOf } from "./images.js";
import { ownsAnyOf } from "./ownership.js";
import { originalRef, thumbnailKeyOf } from "./references.js";
import { checkedKeyOf } from "./uncheckedVideos.js";

const CONTENT_TYPES = { photo: "image/jpeg", video: "video/mp4" };
const GONE = "Questo contenuto non è più disponibile.";

const inputSchema = z.object({ mediaId: idSchema });

async function isSellerOf(db, original, userId) {
  const match = original && (await db.collection("matches").doc(original.matchId).get());
  return match?.get("mediaOwnerId") === userId;
}

/** An original's record, for whoever bought it and for the editor who sells it. */
async function requireOriginal(context, request) {
  const userId = requireUser(request);
  const { mediaId } = parseInput(inputSchema, request.data);
  const original = dataOf(await originalRef(context.db, mediaId).get());

  if (await ownsAnyOf(context, userId, [mediaId])) {
    if (!original) throw notFound(GONE);
    return original;
  }
  if (!(await isSellerOf(context.db, original, userId))) {
    throw notAllowed("Questo contenuto non è tra i tuoi acquisti.");
  }
  await requireEditor(context, request);
  return original;
}

async function addressOf({ fileStore, now }, key, contentType, lifetime) {
  return { url: await fileStore.signDownload(key, { contentType, issuedAt: now(), lifetime }) };
}

/** The one way to an original: a short-lived address. */
export async function getOriginal(context, request) {
  const original = await requireOriginal(context, request);
  const { kind } = original;
  const key = kind === "video" ? await checkedKeyOf(context, original.id) : original.key;
  return addressOf(context, key, CONTENT_TYPES[kind], ADDRESS_LIFETIMES[kind]);
}

async function storeThumbnail({ db, fileStore }, { id, key }) {
  const bytes = await fileStore.read(key, { start: 0, length: await fileStore.sizeOf(key) });
  await fileStore.write(thumbnailKeyOf(id), await thumbnailOf(bytes));
  if ((await originalRef(db, id).get()).exists) return;

  // The photo was removed for everyone in the meantime.
  await fileStore.remove(thumbnailKeyOf(id));
  throw notFound(GONE);
}

/** A photo that is off sale has no public thumbnail. Its private one is made when first wanted. */
export async function getThumbnail(context, request) {
  const original = await requireOriginal(context, request);
  if (original.kind !== "photo") throw notFound("Un video non ha l'anteprima.");

  const key = thumbnailKeyOf(original.id);
  if ((await context.fileStore.sizeOf(key)) === null) await storeThumbnail(context, original);
  return addressOf(context, key, "image/webp", ADDRESS_LIFETIMES.photo);
}
