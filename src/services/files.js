import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";

const TYPES_THE_SERVER_READS = ["image/jpeg", "image/png", "image/webp"];

/** Resolves to a list of `{ uri, name, size, mimeType }`, empty when the picker is dismissed. */
async function pick(options) {
  const { assets } = await launchImageLibraryAsync({ shouldDownloadFromNetwork: true, ...options });
  return (assets ?? []).map(({ uri, fileName, mimeType }) => {
    const { name, size } = new File(uri);
    return { uri, name: fileName ?? name, size, mimeType };
  });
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
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 });
    return { ...file, uri, size: new File(uri).size, mimeType: "image/jpeg" };
  } finally {
    image?.release();
    context.release();
  }
}

/** The phone streams the file from its disk. `onProgress` is given a number from 0 to 1. */
async function upload(file, url, { onProgress, signal } = {}) {
  const { status } = await new File(file.uri).upload(url, {
    httpMethod: "PUT",
    signal,
    onProgress: ({ bytesSent }) => onProgress?.(bytesSent / file.size),
  });
  if (status >= 300) throw new Error(`The file store answered ${status}.`);
}

/** Picking and converting leave copies in the app's cache, and a match's come to gigabytes. */
function discard({ uri }) {
  const copy = new File(uri);
  if (copy.exists) copy.delete();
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

function sharePhoto(uri) {
  return shareAsync(uri, { mimeType: "image/jpeg", UTI: "public.jpeg" });
}

async function pickFolder() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // ERR_FILE_PICKING_CANCELLED on iOS, ERR_PICKER_CANCELLED on Android.
    if (error.code?.endsWith("_CANCELLED")) return null;
    throw error;
  }
}

/** Copies a downloaded photo to a folder of the person's choice. Resolves to whether they chose. */
async function savePhoto(uri) {
  const folder = await pickFolder();
  if (folder) await new File(uri).copy(folder, { overwrite: true });
  return folder !== null;
}

export const files = {
  pickPhotos,
  pickVideo,
  convertPhoto,
  upload,
  discard,
  findDownload,
  download,
  sharePhoto,
  savePhoto,
};
