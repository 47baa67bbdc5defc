import { invalidInput } from "../refusal.js";
import { MEGABYTE, partsOf } from "../shop/media.js";
import { SECOND } from "../time.js";
import { damagedVideo, LONG_HEADER, numberAt, parseBox, requireChild, typeAt } from "./boxes.js";
import { erasuresOfBox, erasuresOfMovie, isZeros } from "./erasures.js";
import { handlerOf, tracksOf } from "./tracks.js";

// Two hours in one-second fragments come to 14,400 boxes, and their index to some 10 MB.
const MAX_BOXES = 20_000;
const MAX_MOVIE_BOX = 64 * MEGABYTE;
// Beside the movie box, a player needs only these.
const FRAMES_AND_INDEXES = ["ftyp", "mdat", "moof", "mfra", "sidx", "styp"];

function tooComplex() {
  return invalidInput("Il video ha un indice troppo grande. Esportalo di nuovo come MP4.");
}

async function readBoxes(read, fileSize) {
  const boxes = [];
  for (let start = 0; start < fileSize; start = boxes.at(-1).end) {
    if (boxes.length === MAX_BOXES) throw tooComplex();
    const header = await read({ start, length: Math.min(LONG_HEADER, fileSize - start) });
    if (start === 0 && typeAt(header, 4) !== "ftyp") {
      throw invalidInput("Il file non è un video MP4 o MOV.");
    }
    boxes.push(parseBox(header, start, fileSize));
  }
  return boxes;
}

async function readMovie(read, boxes) {
  const box = boxes.find(({ type, bodyStart, end }) => type === "moov" && end > bodyStart);
  if (!box || !boxes.some(({ type }) => type === "mdat")) throw damagedVideo();
  const length = box.end - box.bodyStart;
  if (length > MAX_MOVIE_BOX) throw tooComplex();
  return { ...box, body: await read({ start: box.bodyStart, length }) };
}

async function isEmpty(read, { bodyStart, end }) {
  for (const { start, length } of partsOf(end - bodyStart)) {
    if (!isZeros(await read({ start: bodyStart + start, length }))) return false;
  }
  return true;
}

function durationOf(movie) {
  const { body } = requireChild(movie, "mvhd");
  const isWide = body[0] === 1;
  const ticksPerSecond = numberAt(body, isWide ? 20 : 12);
  const ticks = isWide ? numberAt(body, 24, 8) : numberAt(body, 16);
  return ticks && ticksPerSecond ? Math.round((ticks / ticksPerSecond) * SECOND) : null;
}

/**
 * Checks that a file is a whole MP4 or MOV, without reading its frames. `read({ start, length })`
 * gives a part of it. The file holds no location once its `erasures` are applied.
 */
export async function inspectVideo(read, fileSize) {
  const boxes = await readBoxes(read, fileSize);
  const movie = await readMovie(read, boxes);

  const erasures = erasuresOfMovie(movie);
  for (const box of boxes) {
    const isNeeded = box.start === movie.start || FRAMES_AND_INDEXES.includes(box.type);
    if (!isNeeded && !(await isEmpty(read, box))) erasures.push(...erasuresOfBox(box));
  }
  const hasPictures = tracksOf(movie).some((track) => handlerOf(track) === "vide");
  return { duration: durationOf(movie), hasPictures, erasures };
}

export function requirePictures({ hasPictures }) {
  if (!hasPictures) throw invalidInput("Il file contiene solo audio: scegli un video.");
}
