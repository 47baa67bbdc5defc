import { mediaIdsSchema } from "../../domain/shop/media.js";
import { commitTransaction } from "../../lib/commit.js";
import { dataOf, readAll, readQuery } from "../../lib/documents.js";
import { discardFiles } from "./discardedFiles.js";
import {
  matchSchema,
  parseAsOwner,
  purchasesOfMatch,
  refreshPhotosPublishedAt,
} from "./matchMedia.js";
import {
  itemRef,
  originalRef,
  purchaseRef,
  removedPhotoRef,
  thumbnailKeyOf,
} from "./references.js";
import { replaceWithCredits, tellBuyers } from "./takedown.js";

const choiceSchema = matchSchema.extend({ mediaIds: mediaIdsSchema });

/** Those of the chosen items that are on sale, their originals, and the purchases that hold any. */
async function readChosen({ db, reader }, { matchId, mediaIds }) {
  async function readOfMatch(referenceOf) {
    const references = mediaIds.map((mediaId) => referenceOf(db, mediaId));
    return (await readAll(reader, references)).filter((found) => found?.matchId === matchId);
  }

  const items = await readOfMatch(itemRef);
  const originals = await readOfMatch(originalRef);
  const { docs } = await reader.get(purchasesOfMatch(db, matchId));
  const holdsAny = (purchase) => purchase.mediaIds.some((id) => mediaIds.includes(id));
  return { items, originals, purchases: docs.map(dataOf).filter(holdsAny) };
}

function deleteWithFiles(store, items, originals) {
  const { db, writer } = store;
  for (const { id } of items) writer.delete(itemRef(db, id));
  for (const { id } of originals) writer.delete(originalRef(db, id));
  discardFiles(store, {
    pictureUrls: items.flatMap((item) => [item.previewUrl, item.thumbnailUrl]).filter(Boolean),
    keys: originals.flatMap(({ id, key }) => [key, thumbnailKeyOf(id)]),
  });
  for (const { matchId } of items) {
    store.refreshAfterCommit("photos", (context) => refreshPhotosPublishedAt(context, matchId));
  }
}

function forgetPublicPictures({ db, writer }, purchase, mediaIds) {
  const items = purchase.items.map((item) =>
    mediaIds.includes(item.id) ? { ...item, previewUrl: null, thumbnailUrl: null } : item,
  );
  writer.update(purchaseRef(db, purchase.id), { items });
}

/** Takes items off sale, which leaves no public file. Whoever bought them keeps them. */
export async function withdrawItems(context, request) {
  const choice = await parseAsOwner(context, request, choiceSchema);

  await commitTransaction(context, async (store) => {
    const { items, originals, purchases } = await readChosen(store, choice);
    const boughtIds = new Set(purchases.flatMap((purchase) => purchase.mediaIds));
    const unsold = originals.filter(({ id }) => !boughtIds.has(id));
    deleteWithFiles(store, items, unsold);
    for (const purchase of purchases) forgetPublicPictures(store, purchase, choice.mediaIds);
  });
}

/** For withdrawn consent: deletes items, on sale or not, also for whoever bought them. */
export async function removeForEveryone(context, request) {
  const choice = await parseAsOwner(context, request, choiceSchema);

  await commitTransaction(context, async (store) => {
    const { items, originals, purchases } = await readChosen(store, choice);
    deleteWithFiles(store, items, originals);
    for (const { id } of originals.filter(({ kind }) => kind === "photo")) {
      store.writer.set(removedPhotoRef(store.db, id), { removedAt: store.now() });
    }
    for (const purchase of purchases) replaceWithCredits(store, purchase, choice.mediaIds);
    // Part of the commit step, so that buyers are told even if the file server fails.
    store.refreshAfterCommit("buyers", () => tellBuyers(context, purchases));
  });
}

/** The items of a match that are off sale, and that buyers still hold. */
export async function listWithdrawn(context, request) {
  const { db } = context;
  const { matchId } = await parseAsOwner(context, request, matchSchema);

  const purchases = await readQuery(purchasesOfMatch(db, matchId));
  const copies = purchases.flatMap((purchase) => purchase.items);
  const sold = [...new Map(copies.map((item) => [item.id, item])).values()];
  const references = sold.map(({ id }) => itemRef(db, id));
  const onSale = await readAll(db, references);
  const withdrawn = sold.filter((item, index) => !onSale[index]);
  return withdrawn.sort((first, second) => first.createdAt - second.createdAt);
}
