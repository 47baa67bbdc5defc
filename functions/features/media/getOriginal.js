import { notAllowed } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { ADDRESS_LIFETIMES } from "../../domain/shop/media.js";
import { requireData } from "../../lib/documents.js";
import { requireUser } from "../../lib/guards.js";
import { ownsAnyOf } from "./ownership.js";
import { originalRef } from "./references.js";

const CONTENT_TYPES = { photo: "image/jpeg", video: "video/mp4" };

const inputSchema = z.object({ mediaId: idSchema });

/** The one way to an original: a short-lived address, for whoever bought it. */
export async function getOriginal({ db, fileStore, now }, request) {
  const userId = requireUser(request);
  const { mediaId } = parseInput(inputSchema, request.data);

  if (!(await ownsAnyOf(db, userId, [mediaId]))) {
    throw notAllowed("Questo contenuto non è tra i tuoi acquisti.");
  }
  const snapshot = await originalRef(db, mediaId).get();
  const { key, kind } = requireData(snapshot, "Questo contenuto non è più disponibile.");
  const terms = {
    contentType: CONTENT_TYPES[kind],
    issuedAt: now(),
    lifetime: ADDRESS_LIFETIMES[kind],
  };
  return { url: await fileStore.signDownload(key, terms) };
}
