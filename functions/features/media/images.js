import { invalidInput } from "../../domain/refusal.js";
import { watermarkFor } from "./watermark.js";

const FORMATS = ["jpeg", "png", "webp"];
const MAX_MEGAPIXELS = 110;
const MAX_PREVIEW_BYTES = 58_000;
const THUMBNAIL_SIDE = 400;
const EMBLEM_SIDE = 256;

// Grass and crowds compress badly, so a preview steps down until it is small enough.
const PREVIEW_STEPS = [
  { side: 900, quality: 60 },
  { side: 720, quality: 45 },
  { side: 540, quality: 35 },
  { side: 300, quality: 20 },
];

// sharp is loaded on first use, so that functions which touch no picture start quickly.
async function open(bytes, options) {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  // By default sharp also fails on warnings, which some phones' sound photos raise.
  return sharp(bytes, { failOn: "error", autoOrient: true, ...options });
}

async function requirePicture(bytes) {
  const picture = await open(bytes, { limitInputPixels: false });
  const { format, width, height } = await picture.metadata().catch(() => ({}));
  if (!FORMATS.includes(format)) throw invalidInput("Il file non è una foto JPEG, PNG o WebP.");
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw invalidInput(`La foto supera il limite di ${MAX_MEGAPIXELS} megapixel.`);
  }
}

/** Gives `{ data, info }`. The result is upright and has no EXIF or XMP, and so no location. */
async function convert(bytes, steps) {
  const pipeline = steps(await open(bytes));
  try {
    return await pipeline.toBuffer({ resolveWithObject: true });
  } catch {
    throw invalidInput("La foto è incompleta o danneggiata.");
  }
}

function within(side) {
  return { width: side, height: side, fit: "inside", withoutEnlargement: true };
}

async function watermark({ data, info }) {
  const picture = await open(data, { raw: info });
  const marked = picture.composite([{ input: watermarkFor(info) }]);
  return marked.raw().toBuffer({ resolveWithObject: true });
}

async function encodeSmall({ data, info }, longestSide = Infinity) {
  let bytes;
  for (const { side, quality } of PREVIEW_STEPS) {
    const picture = await open(data, { raw: info });
    const resized = picture.removeAlpha().resize(within(Math.min(side, longestSide)));
    bytes = await resized.webp({ quality, effort: 2 }).toBuffer();
    if (bytes.length <= MAX_PREVIEW_BYTES) break;
  }
  return bytes;
}

/** From an uploaded photo, the full-size JPEG to sell and the watermarked WebPs to show. */
export async function processPhoto(bytes) {
  await requirePicture(bytes);
  const opaque = (picture) => picture.flatten({ background: "white" });

  // Optimised coding would hold a second copy of the whole picture in memory.
  const original = await convert(bytes, (picture) =>
    opaque(picture).keepIccProfile().jpeg({ quality: 95, optimiseCoding: false }),
  );
  const small = await convert(bytes, (picture) =>
    opaque(picture).resize(within(PREVIEW_STEPS[0].side)).raw(),
  );
  const marked = await watermark(small);
  return {
    original: original.data,
    width: original.info.width,
    height: original.info.height,
    preview: await encodeSmall(marked),
    thumbnail: await encodeSmall(marked, THUMBNAIL_SIDE),
  };
}

/** A small WebP of a stored original, with no watermark. */
export async function thumbnailOf(original) {
  const { data } = await convert(original, (picture) =>
    picture.resize(within(THUMBNAIL_SIDE)).webp(),
  );
  return data;
}

/** A small WebP: a crest keeps its shape and transparency, and a player's photo is cut square. */
export async function processEmblem(bytes, kind) {
  await requirePicture(bytes);
  const square = { width: EMBLEM_SIDE, height: EMBLEM_SIDE, position: "attention" };
  const size = kind === "crest" ? within(EMBLEM_SIDE) : square;
  const { data } = await convert(bytes, (picture) => picture.resize(size).webp({ quality: 85 }));
  return data;
}
