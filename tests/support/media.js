import { readFileSync } from "node:fs";
import sharp from "sharp";
import { httpBytes } from "../../dev/httpBytes.js";
import { upload } from "../../dev/mediaCalls.js";

export const CLIP = readFileSync(`${__dirname}/../../dev/demo/clip.mp4`);

/** A plain picture, as a sharp pipeline to finish with a format. */
export function aPicture({ width = 1200, height = 800, background = "green" } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function aJpeg(picture) {
  return aPicture(picture).jpeg().toBuffer();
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
