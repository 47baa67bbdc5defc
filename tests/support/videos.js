import { readFileSync } from "node:fs";

export const CLIP = readFileSync(`${__dirname}/../../dev/demo/clip.mp4`);

/** Where the test videos were filmed, as a camera writes it. */
export const PLACE = "+45.4642+009.1900/";

export function numbers(...values) {
  const bytes = Buffer.alloc(4 * values.length);
  for (const [index, value] of values.entries()) bytes.writeUInt32BE(value, 4 * index);
  return bytes;
}

function bytesOf(contents) {
  return Buffer.concat(contents.map((content) => Buffer.from(content, "latin1")));
}

export function box(type, ...contents) {
  const body = bytesOf(contents);
  return bytesOf([numbers(8 + body.length), type, body]);
}

/** A box that gives its size in 64 bits. */
export function longBox(type, ...contents) {
  const body = bytesOf(contents);
  return bytesOf([numbers(1), type, numbers(0, 16 + body.length), body]);
}

export const FILE_TYPE = box("ftyp", "isom");
export const MOVIE_HEADER = box("mvhd", numbers(0, 0, 0, 600, 3000));
export const ANDROID_LOCATION = box("udta", box("©xyz", numbers(0), PLACE));

export function aTrack(handler, { tables = [], extras = [] } = {}) {
  const information = box("minf", box("stbl", ...tables));
  return box("trak", box("mdia", box("hdlr", numbers(0, 0), handler), information), ...extras);
}

/** The boxes of a five-second video with a location. No player could show its `frames`. */
export function aVideo({ frames = "frames", track = aTrack("vide") } = {}) {
  const movie = box("moov", MOVIE_HEADER, track, ANDROID_LOCATION);
  return Buffer.concat([FILE_TYPE, box("mdat", frames), movie]);
}

export function readerOf(bytes) {
  return async ({ start, length }) => Buffer.from(bytes.subarray(start, start + length));
}

/** What a video's "mdat" box holds, as text. */
export function framesOf(bytes) {
  const start = bytes.indexOf("mdat") - 4;
  return bytes.toString("latin1", start + 8, start + bytes.readUInt32BE(start));
}
