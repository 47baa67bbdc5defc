import { createHash } from "node:crypto";
import { httpBytes } from "../../dev/httpBytes.js";
import { readerOf } from "./videos.js";

/**
 * src/services/files.js in memory, on the real stand-in, with a `gallery` to hand in beside it. The
 * pickers give all of `library`, which maps names to bytes; `shared` and `saved` collect the bytes
 * that leave the app.
 */
export function somePhoneFiles(library = {}) {
  const downloads = new Map();
  const shared = [];
  const saved = [];

  async function pick() {
    return Object.entries(library).map(([name, { length }]) => ({
      uri: `file:///${name}`,
      name,
      size: length,
    }));
  }

  async function uploadBytes(bytes, url) {
    return (await httpBytes(url, { method: "PUT", bytes })).status;
  }

  async function savePhoto(uri) {
    saved.push(downloads.get(uri));
    return true;
  }

  return {
    shared,
    saved,
    gallery: { savePhoto },
    pickPhotos: pick,
    pickVideo: pick,
    convertPhoto: async (file) => file,
    exists: (file) => file.name in library,
    md5Of: (file) => createHash("md5").update(library[file.name]).digest("hex"),
    read: (file, range) => readerOf(library[file.name])(range),
    upload: (file, url) => uploadBytes(library[file.name], url),
    uploadBytes,
    discard() {},
    discardAllBut() {},
    findDownload: (name) => (downloads.has(name) ? name : null),
    async download(url, name) {
      const { status, body } = await httpBytes(url);
      if (status !== 200) throw new Error(`The file store answered ${status}.`);
      downloads.set(name, body);
      return name;
    },
    discardDownload: (name) => downloads.delete(name),
    async sharePhoto(uri) {
      shared.push(downloads.get(uri));
    },
  };
}
