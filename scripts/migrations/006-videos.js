function readVideos(collection, matchId) {
  return collection.where("matchId", "==", matchId).where("kind", "==", "video").get();
}

/** The id of a match's video that is on sale, or else of the one that was uploaded last. */
async function latestVideoIdOf(db, matchId) {
  const onSale = await readVideos(db.collection("media"), matchId);
  if (!onSale.empty) return onSale.docs[0].id;

  const { docs } = await readVideos(db.collection("mediaOriginals"), matchId);
  const uploadedAt = (original) => original.get("consent.confirmedAt");
  return docs.sort((first, second) => uploadedAt(second) - uploadedAt(first))[0]?.id;
}

async function giveLatestVideo(purchase, { db, batch, read }) {
  const [bought] = purchase.get("items");
  if (bought?.kind !== "video") return;
  const id = await latestVideoIdOf(db, purchase.get("matchId"));
  if (!id || id === bought.id) return;

  const item = (await read(`media/${id}`)) ?? { ...bought, id, duration: null };
  batch.update(purchase.ref, { mediaIds: [id], items: [item] });
}

async function noteVideo(original, { db, batch }) {
  const { kind, matchId, key } = original.data();
  if (kind !== "video") return;

  if (original.id === (await latestVideoIdOf(db, matchId))) {
    batch.set(db.doc(`uncheckedVideos/${original.id}`), { key });
  } else {
    batch.set(db.doc(`discardedFiles/original-${original.id}`), { pictureUrls: [], keys: [key] });
    batch.delete(original.ref);
    batch.delete(db.doc(`media/${original.id}`));
  }
}

function notePhotos(items, { db, batch }) {
  for (const { id, matchId, size } of items.filter(({ kind }) => kind === "photo")) {
    batch.set(db.doc(`unhashedPhotos/${id}`), { matchId, size });
  }
}

function letUploadExpire(upload, { batch }) {
  const createdAt = upload.get("createdAt");
  const keptUntil = createdAt + 2 * 24 * 60 * 60 * 1000;
  batch.update(upload.ref, { isReplacement: false, partsId: null, pickedAt: createdAt, keptUntil });
}

export default {
  format: 6,
  title:
    "buyers get a match's latest video, to be cleaned of its location; photos are noted by size",
  steps: [
    { collection: "purchases", change: giveLatestVideo },
    { collection: "mediaOriginals", change: noteVideo },
    { collection: "mediaUploads", change: letUploadExpire },
    { collection: "media", change: (item, tools) => notePhotos([item.data()], tools) },
    { collection: "purchases", change: (bought, tools) => notePhotos(bought.get("items"), tools) },
  ],
};
