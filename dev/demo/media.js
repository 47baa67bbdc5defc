import { readFile } from "node:fs/promises";
import pMap from "p-map";
import sharp from "sharp";
import { upload } from "../mediaCalls.js";
import { drawScene } from "./drawScene.js";
import { firstYearOfSeasonAt } from "./kickoffs.js";

const PHOTO_COUNT = 12;
const PHOTO_WIDTH = 1800;
const CLIP = new URL("clip.mp4", import.meta.url);

/** The first match of Eccellenza's 14th matchday, which the demo data has always played. */
export function demoMediaMatchId(now) {
  return `eccellenza-${firstYearOfSeasonAt(now)}-14-1`;
}

export async function addDemoMedia({ context, users }) {
  const matchId = demoMediaMatchId(context.now());

  async function addPhoto(seed) {
    const photo = await sharp(Buffer.from(drawScene(seed, PHOTO_WIDTH)))
      .jpeg()
      .toBuffer();
    await upload(users.desk, "photo", matchId, photo);
  }

  // The first photo also changes the match, and others beside it would queue for that.
  const [first, ...others] = Array(PHOTO_COUNT).keys();
  await addPhoto(first);
  await pMap(others, addPhoto, { concurrency: 4 });
  await upload(users.desk, "video", matchId, await readFile(CLIP));
}
