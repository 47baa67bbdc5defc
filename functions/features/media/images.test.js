import sharp from "sharp";
import { aJpeg, aPicture } from "../../../tests/support/media.js";
import { processEmblem, processPhoto } from "./images.js";

const LOCATION = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "45/1 28/1 0/1" } };

async function describeAll(bytes) {
  const { original, preview, thumbnail } = await processPhoto(bytes);
  return Promise.all([original, preview, thumbnail].map((picture) => sharp(picture).metadata()));
}

test("a photo taken with the phone turned comes out upright", async () => {
  const turned = await aPicture().withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect(await describeAll(turned)).toMatchObject([
    { width: 800, height: 1200 },
    { width: 600, height: 900 },
    { width: 267, height: 400 },
  ]);
});

test("neither the sold photo nor its previews tell where it was taken", async () => {
  const located = await aPicture().withExif(LOCATION).jpeg().toBuffer();

  const pictures = await describeAll(located);

  expect((await sharp(located).metadata()).exif).toBeDefined();
  expect(pictures.filter(({ exif, xmp, iptc }) => exif || xmp || iptc)).toEqual([]);
});

test("only the previews carry the watermark", async () => {
  const { original, preview, thumbnail } = await processPhoto(await aJpeg({ background: "black" }));
  const isMarked = async (picture) => (await sharp(picture).stats()).channels[0].max > 80;

  expect(await Promise.all([original, preview, thumbnail].map(isMarked))).toEqual([
    false,
    true,
    true,
  ]);
});

test("the previews of pure noise stay under 60 kB", async () => {
  const noise = { type: "gaussian", mean: 128, sigma: 120 };
  const picture = sharp({ create: { width: 900, height: 900, channels: 3, noise } });

  const { preview, thumbnail } = await processPhoto(await picture.png().toBuffer());

  expect(Math.max(preview.length, thumbnail.length)).toBeLessThan(60_000);
});

test.each([
  ["a black and white JPEG", () => aPicture().toColourspace("b-w").jpeg()],
  ["a CMYK JPEG", () => aPicture().toColourspace("cmyk").jpeg()],
  ["a 16-bit PNG", () => aPicture().toColourspace("rgb16").png()],
  ["a transparent PNG", () => aPicture().ensureAlpha(0.5).png()],
  ["a WebP", () => aPicture().webp()],
  ["a single pixel", () => aPicture({ width: 1, height: 1 }).png()],
])("%s is sold as a JPEG", async (name, makePicture) => {
  const pictures = await describeAll(await makePicture().toBuffer());

  expect(pictures.map(({ format }) => format)).toEqual(["jpeg", "webp", "webp"]);
});

test.each(["jpeg", "png"])("a %s that is cut off is refused", async (format) => {
  const whole = await aPicture().toFormat(format).toBuffer();

  await expect(processPhoto(whole.subarray(0, whole.length / 2))).rejects.toThrow(
    "La foto è incompleta o danneggiata.",
  );
});

test("an SVG is not a photo", async () => {
  const drawing = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

  await expect(processPhoto(drawing)).rejects.toThrow("Il file non è una foto JPEG, PNG o WebP.");
});

test("a small file that claims 400 megapixels is refused before it is decoded", async () => {
  const bytes = await aJpeg();
  const frameHeader = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(20_000, frameHeader + 5);
  bytes.writeUInt16BE(20_000, frameHeader + 7);

  await expect(processPhoto(bytes)).rejects.toThrow("La foto supera il limite di 110 megapixel.");
});

test("a crest keeps its shape and transparency", async () => {
  const crest = await processEmblem(await aPicture().ensureAlpha(0.5).png().toBuffer(), "crest");

  expect(await sharp(crest).metadata()).toMatchObject({ width: 256, height: 171, hasAlpha: true });
});

test("a player's photo is cut square", async () => {
  const photo = await processEmblem(await aJpeg(), "playerPhoto");

  expect(await sharp(photo).metadata()).toMatchObject({ width: 256, height: 256 });
});
