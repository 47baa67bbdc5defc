import pMap from "p-map";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { mediaIdsSchema } from "../../domain/shop/media.js";
import { readAll } from "../../lib/documents.js";
import { requireEditor } from "../../lib/guards.js";
import { deletePicture } from "../../storage/pictures.js";
import { requireMediaOwner } from "./matchMedia.js";
import { itemRef, originalRef } from "./references.js";

const inputSchema = z.object({ matchId: idSchema, mediaIds: mediaIdsSchema });

function removeFromSale(db, { matchId, mediaIds }) {
  return db.runTransaction(async (transaction) => {
    const itemRefs = mediaIds.map((mediaId) => itemRef(db, mediaId));
    const found = await readAll(transaction, itemRefs);
    const items = found.filter((item) => item?.matchId === matchId);
    const originalRefs = items.map((item) => originalRef(db, item.id));
    const originals = await readAll(transaction, originalRefs);

    for (const original of originals) {
      transaction.delete(itemRef(db, original.id));
      if (!original.isOrdered) transaction.delete(originalRef(db, original.id));
    }
    return items.map((item, index) => ({ item, original: originals[index] }));
  });
}

// An order may be paid days later, so what anyone has ordered keeps its original and thumbnail.
async function deleteFiles(context, { item, original }) {
  await deletePicture(context, item.previewUrl);
  if (original.isOrdered) return;
  await deletePicture(context, item.thumbnailUrl);
  await context.fileStore.remove(original.key);
}

/** Takes items off sale. Whoever bought them keeps them. */
export async function withdrawItems(context, request) {
  const editorId = await requireEditor(context, request);
  const choice = parseInput(inputSchema, request.data);
  await requireMediaOwner(context.db, choice.matchId, editorId);

  const withdrawn = await removeFromSale(context.db, choice);
  await pMap(withdrawn, (entry) => deleteFiles(context, entry), { concurrency: 8 });
}
