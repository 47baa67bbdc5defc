import fc from "fast-check";
import {
  ANDROID_LOCATION,
  aTrack,
  aVideo,
  box,
  CLIP,
  FILE_TYPE,
  framesOf,
  longBox,
  MOVIE_HEADER,
  numbers,
  PLACE,
  readerOf,
} from "../../../tests/support/videos.js";
import { Refusal } from "../refusal.js";
import { erase } from "./erasures.js";
import { inspectVideo } from "./inspectVideo.js";

const FRAMES = box("mdat", "frames");
const PICTURES = aTrack("vide");
const KEYS = box("keys", "com.apple.quicktime.location.ISO6709");
const IPHONE_LOCATION = box("meta", KEYS, box("ilst", PLACE));

const inspect = (bytes, size = bytes.length) => inspectVideo(readerOf(bytes), size);
const aMovie = (...boxes) => box("moov", MOVIE_HEADER, PICTURES, ...boxes);
const aFile = (...boxes) => Buffer.concat([FILE_TYPE, ...boxes]);

async function cleaned(file, partSize = file.length) {
  const { erasures } = await inspect(file);
  const copy = Buffer.from(file);
  for (let start = 0; start < copy.length; start += partSize) {
    const bytes = copy.subarray(start, start + partSize);
    erase(bytes, { start, length: bytes.length }, erasures);
  }
  return copy;
}

test("a video's length comes from its movie header", async () => {
  expect(await inspect(CLIP)).toMatchObject({ duration: 20_000, hasPictures: true });
});

test("a sound-only file has no pictures", async () => {
  expect(await inspect(aVideo({ track: aTrack("soun") }))).toMatchObject({ hasPictures: false });
});

test("a video that is cut off anywhere is refused", async () => {
  const cutOff = fc.asyncProperty(fc.integer({ min: 1, max: CLIP.length - 1 }), async (length) => {
    await expect(inspect(CLIP.subarray(0, length))).rejects.toBeInstanceOf(Refusal);
  });

  await fc.assert(cutOff, { seed: 7 });
});

test("a video over 4 GB gives its size in 64 bits", async () => {
  const beforeFrames = aFile(aMovie());
  const header = longBox("mdat");
  header.writeBigUInt64BE(19_000_000_000n, 8);
  const size = beforeFrames.length + 19_000_000_000;

  const video = await inspect(Buffer.concat([beforeFrames, header]), size);

  expect(video).toEqual({ duration: 5000, hasPictures: true, erasures: [] });
});

test("a recording that stopped before writing its movie header is refused", async () => {
  await expect(inspect(aFile(FRAMES))).rejects.toThrow("Il video è incompleto o danneggiato.");
});

describe.each([
  ["Android's ©xyz", [FRAMES, aMovie(ANDROID_LOCATION)]],
  ["a loci box", [FRAMES, aMovie(box("udta", box("loci", PLACE)))]],
  ["an iPhone's metadata keys", [FRAMES, aMovie(IPHONE_LOCATION)]],
  ["a track's ©xyz", [FRAMES, aMovie(aTrack("soun", { extras: [ANDROID_LOCATION] }))]],
  ["a track's metadata keys", [FRAMES, aMovie(aTrack("soun", { extras: [IPHONE_LOCATION] }))]],
  ["a movie box that comes first", [aMovie(ANDROID_LOCATION), FRAMES]],
  ["64-bit boxes", [FRAMES, longBox("moov", MOVIE_HEADER, longBox("udta", PLACE), PICTURES)]],
  ["XMP after the movie", [FRAMES, aMovie(), box("uuid", PLACE)]],
  ["the padding that an edit left", [box("free", ANDROID_LOCATION), FRAMES, aMovie()]],
])("a location in %s", (where, boxes) => {
  const file = aFile(...boxes);

  test("is erased", async () => {
    expect((await cleaned(file)).includes(PLACE)).toBe(false);
  });

  test("is erased without moving the frames or their track", async () => {
    const placesIn = (bytes) => [bytes.indexOf(FRAMES), bytes.indexOf(PICTURES)];

    expect(placesIn(await cleaned(file))).toEqual(placesIn(file));
  });

  test("leaves nothing to erase a second time", async () => {
    expect(await inspect(await cleaned(file))).toMatchObject({ hasPictures: true, erasures: [] });
  });
});

test.each([1, 2, 3, 7])("erasing %d bytes at a time gives the same file", async (partSize) => {
  expect(await cleaned(aVideo(), partSize)).toEqual(await cleaned(aVideo()));
});

describe("a camera's path, in a track of its own", () => {
  const start = FILE_TYPE.length + 8;
  const frames = box("mdat", "first", "gps", "1", "second", "gps-2", "third");
  const tables = [
    box("stsc", numbers(0, 2, 1, 2, 1, 2, 1, 1)),
    box("stsz", numbers(0, 0, 3, 3, 1, 5)),
    box("co64", numbers(0, 2, 0, start + 5, 0, start + 15)),
  ];
  const path = aTrack("meta", { tables });

  test("is erased from between the frames", async () => {
    const file = await cleaned(aFile(frames, aMovie(path)));

    expect(framesOf(file)).toBe("first\0\0\0\0second\0\0\0\0\0third");
  });

  test("has a fragmented video refused", async () => {
    const file = aFile(aMovie(path, box("mvex")), frames);

    await expect(inspect(file)).rejects.toThrow("può contenere la posizione");
  });
});
