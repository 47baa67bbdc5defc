import fc from "fast-check";
import { CLIP } from "../../../tests/support/media.js";
import { inspectVideo } from "./videos.js";

function inspect(bytes, size = bytes.length) {
  return inspectVideo(async ({ start, length }) => bytes.subarray(start, start + length), size);
}

test("a video's length comes from its movie header", async () => {
  expect(await inspect(CLIP)).toEqual({ duration: 20_000 });
});

test("a video that is cut off anywhere is refused", async () => {
  const cutOff = fc.asyncProperty(fc.integer({ min: 1, max: CLIP.length - 1 }), async (length) => {
    await expect(inspect(CLIP.subarray(0, length))).rejects.toMatchObject({
      code: "invalid-argument",
    });
  });

  await fc.assert(cutOff, { seed: 7 });
});

test("a video over 4 GB gives its size in 64 bits", async () => {
  const beforeFrames = CLIP.subarray(0, CLIP.indexOf("mdat") - 4);
  const header = Buffer.alloc(16);
  header.writeUInt32BE(1);
  header.write("mdat", 4);
  header.writeBigUInt64BE(4_900_000_000n, 8);

  const video = inspect(Buffer.concat([beforeFrames, header]), beforeFrames.length + 4_900_000_000);

  expect(await video).toEqual({ duration: 20_000 });
});

test("a recording that stopped before writing its movie header is refused", async () => {
  const unfinished = Buffer.from(CLIP);
  unfinished.write("free", unfinished.indexOf("moov"));

  await expect(inspect(unfinished)).rejects.toThrow("Il video è incompleto o danneggiato.");
});
