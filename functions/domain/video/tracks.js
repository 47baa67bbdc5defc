import { childrenOf, numberAt, requireChild, typeAt } from "./boxes.js";

export function tracksOf(movie) {
  return childrenOf(movie).filter(({ type }) => type === "trak");
}

/** What a track holds: "vide" for pictures, "soun" for sound, and others for data. */
export function handlerOf(track) {
  return typeAt(requireChild(requireChild(track, "mdia"), "hdlr").body, 8);
}

// A table starts with four bytes of version and four that count its entries.
function entriesOf({ body }, entryLength, readEntry) {
  const entries = [];
  for (let index = 0; index < numberAt(body, 4); index += 1) {
    entries.push(readEntry(body.subarray(8 + index * entryLength)));
  }
  return entries;
}

function lengthOfSamples({ body }, firstSample, count) {
  const lengthOfEach = numberAt(body, 4);
  if (lengthOfEach > 0) return lengthOfEach * count;

  let length = 0;
  for (let sample = firstSample; sample < firstSample + count; sample += 1) {
    length += numberAt(body, 12 + sample * 4);
  }
  return length;
}

/** Where in the file a track's samples lie, as a list of `{ start, end }`. */
export function sampleRangesOf(track) {
  const tables = requireChild(requireChild(requireChild(track, "mdia"), "minf"), "stbl");
  const sampleLengths = requireChild(tables, "stsz");
  const offsets = requireChild(tables, "stco", "co64");
  const offsetLength = offsets.type === "co64" ? 8 : 4;
  const starts = entriesOf(offsets, offsetLength, (entry) => numberAt(entry, 0, offsetLength));
  // Chunks count from 1, and only one whose number of samples differs from the last is listed.
  const sampleCounts = new Map(
    entriesOf(requireChild(tables, "stsc"), 12, (entry) => [
      numberAt(entry, 0),
      numberAt(entry, 4),
    ]),
  );

  const chunks = [];
  let firstSample = 0;
  let count = 0;
  for (const [index, start] of starts.entries()) {
    count = sampleCounts.get(index + 1) ?? count;
    chunks.push({ start, end: start + lengthOfSamples(sampleLengths, firstSample, count) });
    firstSample += count;
  }
  return chunks;
}
