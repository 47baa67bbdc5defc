import { randomBytes } from "node:crypto";
import sharp from "sharp";
import { httpBytes } from "../../dev/httpBytes.js";
import { upload } from "../../dev/mediaCalls.js";
import { CLIP } from "./videos.js";

export { CLIP };

/** A plain picture, as a sharp pipeline to finish with a format. */
export function aPicture({ width = 1200, height = 800, background = "green" } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** No two are the same file, since the server skips a photo that is already on sale. */
export async function aJpeg(picture) {
  return Buffer.concat([await aPicture(picture).jpeg().toBuffer(), randomBytes(8)]);
}

/** Gives the photo's id. */
export async function aPhotoOnSale(editor, matchId, picture) {
  return upload(editor, "photo", matchId, await aJpeg(picture));
}

export function aVideoOnSale(editor, matchId) {
  return upload(editor, "video", matchId, CLIP);
}

export async function statusOf(url, options) {
  return (await httpBytes(url, options)).status;
}

/** What sharp can tell of the picture at an address. */
export async function pictureAt(url) {
  return sharp((await httpBytes(url)).body).metadata();
}
