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
  }
}

function letUploadExpire(upload, { batch }) {
  const createdAt = upload.get("createdAt");
  const keptUntil = createdAt + 2 * 24 * 60 * 60 * 1000;
  batch.update(upload.ref, { isReplacement: false, partsId: null, pickedAt: createdAt, keptUntil });
}

export default {
  format: 6,
  title: "buyers get a match's latest video, which is to be cleaned of its location",
  steps: [
    { collection: "purchases", change: giveLatestVideo },
    { collection: "mediaOriginals", change: noteVideo },
    { collection: "mediaUploads", change: letUploadExpire },
  ],
};
