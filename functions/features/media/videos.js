import { invalidInput } from "../../domain/refusal.js";
import { SECOND } from "../../domain/time.js";

const NOT_A_VIDEO = "Il file non è un video MP4 o MOV.";
const INCOMPLETE = "Il video è incompleto o danneggiato.";

// Enough for a box's header and, in the "moov" box, the movie header that opens it.
const BYTES_PER_BOX = 64;
// A fragmented video has thousands of boxes, and all that we need is in the first few.
const MAX_BOXES = 32;

function parseBox(bytes, bytesLeft) {
  const padded = Buffer.concat([bytes], BYTES_PER_BOX);
  const type = padded.toString("latin1", 4, 8);
  const size = padded.readUInt32BE(0);
  // A size of 1 means that a 64-bit size follows, and 0 that the box runs to the file's end.
  if (size === 1)
    return { type, size: Number(padded.readBigUInt64BE(8)), body: padded.subarray(16) };
  return { type, size: size || bytesLeft, body: padded.subarray(8) };
}

async function readBoxes(read, fileSize) {
  const boxes = [];
  let start = 0;
  while (start < fileSize && boxes.length < MAX_BOXES) {
    const bytesLeft = fileSize - start;
    const bytes = await read({ start, length: Math.min(BYTES_PER_BOX, bytesLeft) });
    const box = parseBox(bytes, bytesLeft);
    if (start === 0 && box.type !== "ftyp") throw invalidInput(NOT_A_VIDEO);
    if (box.size < 8 || box.size > bytesLeft) throw invalidInput(INCOMPLETE);
    boxes.push(box);
    start += box.size;
  }
  return boxes;
}

function durationOf({ body }) {
  if (body.toString("latin1", 4, 8) !== "mvhd") return null;
  const isWide = body[8] === 1;
  const ticksPerSecond = body.readUInt32BE(isWide ? 28 : 20);
  const ticks = isWide ? Number(body.readBigUInt64BE(32)) : body.readUInt32BE(24);
  return ticks && ticksPerSecond ? Math.round((ticks / ticksPerSecond) * SECOND) : null;
}

/**
 * Checks that a file is a whole MP4 or MOV from the headers of its boxes, so only a few hundred
 * bytes of it are read. `read({ start, length })` gives a part of the file.
 */
export async function inspectVideo(read, fileSize) {
  const boxes = await readBoxes(read, fileSize);
  const movie = boxes.find((box) => box.type === "moov");
  if (!movie || !boxes.some((box) => box.type === "mdat")) throw invalidInput(INCOMPLETE);
  return { duration: durationOf(movie) };
}
