import { httpBytes } from "../../dev/httpBytes.js";

/**
 * src/services/files.js in memory, on the real stand-in. The pickers give all of `library`, which
 * maps names to bytes; `shared` and `saved` collect the bytes that leave the app.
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

  async function transfer(url, options) {
    const { status, body } = await httpBytes(url, options);
    if (status !== 200) throw new Error(`The file store answered ${status}.`);
    return body;
  }

  return {
    shared,
    saved,
    pickPhotos: pick,
    pickVideo: pick,
    convertPhoto: async (file) => file,
    upload: (file, url) => transfer(url, { method: "PUT", bytes: library[file.name] }),
    discard() {},
    findDownload: (name) => (downloads.has(name) ? name : null),
    async download(url, name) {
      downloads.set(name, await transfer(url));
      return name;
    },
    async sharePhoto(uri) {
      shared.push(downloads.get(uri));
    },
    async savePhoto(uri) {
      saved.push(downloads.get(uri));
      return true;
    },
  };
}
