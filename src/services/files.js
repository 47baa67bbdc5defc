import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";

const TYPES_THE_SERVER_READS = ["image/jpeg", "image/png", "image/webp"];

// Picking and converting leave copies, and a match's come to gigabytes. They are all kept here.
function copiesFolder() {
  const folder = new Directory(Paths.cache, "uploads");
  folder.create({ idempotent: true });
  return folder;
}

// By name, since iOS moves the app's folders when the app is updated.
function copyOf({ uri }) {
  return new File(copiesFolder(), Paths.basename(uri));
}

async function moveToCopies({ uri }) {
  const copy = copyOf({ uri });
  await new File(uri).move(copy);
  return { uri: copy.uri, size: copy.size };
}

/** Resolves to a list of `{ uri, name, size, mimeType }`, empty when the picker is dismissed. */
async function pick(options) {
  const { assets } = await launchImageLibraryAsync({ shouldDownloadFromNetwork: true, ...options });
  const picked = [];
  for (const asset of assets ?? []) {
    const name = asset.fileName ?? Paths.basename(asset.uri);
    picked.push({ ...(await moveToCopies(asset)), name, mimeType: asset.mimeType });
  }
  return picked;
}

function pickPhotos(maxCount) {
  return pick({
    mediaTypes: ["images"],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
}

function pickVideo() {
  return pick({ mediaTypes: ["videos"] });
}

/** The server cannot decode HEIC, so the phone turns such a photo into a JPEG of the same size. */
async function convertPhoto(file) {
  if (TYPES_THE_SERVER_READS.includes(file.mimeType)) return file;

  const context = ImageManipulator.manipulate(file.uri);
  let image;
  try {
    image = await context.renderAsync();
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 });
    return { ...file, ...(await moveToCopies(jpeg)), mimeType: "image/jpeg" };
  } finally {
    image?.release();
    context.release();
  }
}

// Not `slice()`, which loads the whole file.
async function read(file, { start, length }) {
  const handle = copyOf(file).open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/**
 * Streams a file from the disk, and resolves to the HTTP status of the answer. `onProgress` is given
 * a number from 0 to 1.
 */
async function upload(file, url, { onProgress, signal } = {}) {
  const { status } = await copyOf(file).upload(url, {
    httpMethod: "PUT",
    // On iOS a background session would wait for a connection until long after the address ran out.
    sessionType: "foreground",
    signal,
    onProgress: ({ bytesSent }) => onProgress?.(bytesSent / file.size),
  });
  return status;
}

/** `upload` for bytes in memory. React Native's own requests would copy them as base64. */
async function uploadBytes(bytes, url, options) {
  const part = new File(copiesFolder(), randomUUID());
  try {
    part.write(bytes);
    return await upload({ uri: part.uri, size: bytes.length }, url, options);
  } finally {
    discard(part);
  }
}

function discard(file) {
  const copy = copyOf(file);
  if (copy.exists) copy.delete();
}

/** Deletes what an app that was killed left behind. */
function discardAllBut(keptFiles) {
  const keptNames = keptFiles.map((file) => copyOf(file).name);
  for (const copy of copiesFolder().list()) {
    if (!keptNames.includes(copy.name)) copy.delete();
  }
}

/** The address on this phone of a file that was downloaded before, or null. */
function findDownload(name) {
  const file = new File(Paths.cache, name);
  return file.exists ? file.uri : null;
}

/** The file gets its name only when it is whole, so a cut-off download is never shared. */
async function download(url, name, { onProgress, signal }) {
  const part = await File.downloadFileAsync(url, new File(Paths.cache, `${name}.part`), {
    idempotent: true,
    signal,
    onProgress: ({ bytesWritten, totalBytes }) =>
      onProgress(Math.max(0, bytesWritten / totalBytes)),
  });
  const whole = new File(Paths.cache, name);
  await part.move(whole, { overwrite: true });
  return whole.uri;
}

function discardDownload(name) {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
}

function sharePhoto(uri) {
  return shareAsync(uri, { mimeType: "image/jpeg", UTI: "public.jpeg" });
}

export const files = {
  pickPhotos,
  pickVideo,
  convertPhoto,
  exists: (file) => copyOf(file).exists,
  md5Of: (file) => copyOf(file).md5,
  read,
  upload,
  uploadBytes,
  discard,
  discardAllBut,
  findDownload,
  download,
  discardDownload,
  sharePhoto,
};
