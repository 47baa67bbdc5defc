import pMap from "p-map";
import { partsOf } from "../../domain/shop/media.js";
import { erase, erasuresIn } from "../../domain/video/erasures.js";
import { inspectVideo } from "../../domain/video/inspectVideo.js";

const PARTS_AT_ONCE = 4;

// It follows from the video's own key, so a copy that was cut off can be found and removed.
function cleanKeyOf(key) {
  return key.replace(".mp4", "-clean.mp4");
}

async function copyWithErasures(fileStore, { key, size, erasures }) {
  const target = { key: cleanKeyOf(key), partsId: await fileStore.startParts(cleanKeyOf(key)) };

  async function copy(part) {
    if (erasuresIn(part, erasures).length === 0) return fileStore.copyPart(target, part, key);
    const bytes = await fileStore.read(key, part);
    erase(bytes, part, erasures);
    return fileStore.writePart(target, part, bytes);
  }
  await pMap(partsOf(size), copy, { concurrency: PARTS_AT_ONCE });
  await fileStore.joinParts(target);
}

/**
 * Checks a stored video, and gives `{ key, duration, hasPictures }`. If it holds anything that may
 * tell where it was filmed, `key` is that of a copy which does not.
 */
export async function withoutLocation(fileStore, key) {
  const size = await fileStore.sizeOf(key);
  const { erasures, ...video } = await inspectVideo((range) => fileStore.read(key, range), size);
  if (erasures.length === 0) return { ...video, key };

  await copyWithErasures(fileStore, { key, size, erasures });
  return { ...video, key: cleanKeyOf(key) };
}

/** Deletes a video, its clean copy and the parts of both, but never a file that an original names. */
export async function removeUnusedVideo({ db, fileStore }, videoKey) {
  for (const key of [videoKey, cleanKeyOf(videoKey)]) {
    await fileStore.abandonParts(key);
    const originals = await db.collection("mediaOriginals").where("key", "==", key).get();
    if (originals.empty) await fileStore.remove(key);
  }
}
