import { invalidInput } from "../refusal.js";
import { childrenOf } from "./boxes.js";
import { handlerOf, sampleRangesOf, tracksOf } from "./tracks.js";

// Each camera has its own way to write where it filmed, so all metadata goes. It is overwritten where
// it lies: no byte moves, and the offsets by which a player seeks stay right. An erasure is
// `{ start, end }` for bytes that become zeros, with a `text` for those that become that instead.

const PADDING = "free";
const CONTAINERS = ["trak", "mdia", "minf"];
// "udta" holds ©xyz and loci, "meta" the QuickTime keys, "uuid" XMP, and padding what an edit left.
const METADATA = ["udta", "meta", "uuid", "XMP_", "©xyz", "loci", "skip", PADDING];
const PICTURE_SOUND_AND_TIMECODE = ["vide", "soun", "tmcd"];

export function isZeros(bytes) {
  return bytes.every((byte) => byte === 0);
}

/** Turns a box into padding, which every player skips. */
export function erasuresOfBox({ start, bodyStart, end }) {
  return [
    { start: start + 4, end: start + 8, text: PADDING },
    { start: bodyStart, end },
  ];
}

// Action cameras and drones record their path in a track of its own.
function isDataTrack(box) {
  return box.type === "trak" && !PICTURE_SOUND_AND_TIMECODE.includes(handlerOf(box));
}

function erasuresWithin(parent) {
  return childrenOf(parent).flatMap((box) => {
    if (isDataTrack(box)) return [...erasuresOfBox(box), ...sampleRangesOf(box)];
    if (CONTAINERS.includes(box.type)) return erasuresWithin(box);
    return METADATA.includes(box.type) && !isZeros(box.body) ? erasuresOfBox(box) : [];
  });
}

export function erasuresOfMovie(movie) {
  // The tables of a fragmented video do not say where its samples are.
  const isFragmented = childrenOf(movie).some(({ type }) => type === "mvex");
  if (isFragmented && tracksOf(movie).some(isDataTrack)) {
    throw invalidInput(
      "Il video ha una traccia di dati che può contenere la posizione. Esportalo di nuovo come MP4.",
    );
  }
  return erasuresWithin(movie);
}

/** The erasures that touch a part of the file. */
export function erasuresIn(part, erasures) {
  return erasures.filter(({ start, end }) => end > part.start && start < part.start + part.length);
}

/** Applies the erasures to `bytes`, which hold that part of the file. */
export function erase(bytes, part, erasures) {
  for (const { start, end, text = "" } of erasuresIn(part, erasures)) {
    const offset = Math.max(start - part.start, 0);
    const letters = Array.from(text, (letter) => letter.charCodeAt(0));
    const firstLetter = Math.max(part.start - start, 0);
    bytes.fill(0, offset, Math.min(end - part.start, part.length));
    bytes.set(letters.slice(firstLetter, firstLetter + part.length - offset), offset);
  }
}
